import type { BuildOptions } from 'esbuild';

/** Returns esbuild options that inline `domain/` and leave npm packages to `node_modules`. */
export function getFunctionsBuildOptions(entryPoint: string, outputFile: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: outputFile,
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'cjs',
    // The emulator runs the bundle on the local Node.js, which can be older than the runtime.
    target: 'node20',
    sourcemap: true,
    logLevel: 'warning',
  };
}
