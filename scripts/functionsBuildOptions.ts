import type { BuildOptions } from 'esbuild';

/** Inlines everything but the Firebase SDKs, so that a cold start loads few files. */
export function getFunctionsBuildOptions(entryPoint: string, outputFile: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: outputFile,
    bundle: true,
    external: ['firebase-admin', 'firebase-functions'],
    platform: 'node',
    format: 'cjs',
    // The emulator runs the bundle on the local Node.js, which can be older than the runtime.
    target: 'node20',
    sourcemap: true,
    logLevel: 'warning',
  };
}
