import { context } from 'esbuild';
import path from 'node:path';

import { getFunctionsBuildOptions } from '../../scripts/functionsBuildOptions';
import { FUNCTIONS_DIRECTORY } from './firebaseCliConfig';

/** Bundles the dev functions entry. With `shouldWatch`, the emulator reloads each rebuild. */
export async function buildFunctions(shouldWatch: boolean): Promise<void> {
  const buildContext = await context(
    getFunctionsBuildOptions(
      path.join(FUNCTIONS_DIRECTORY, 'index.ts'),
      path.join(FUNCTIONS_DIRECTORY, 'lib/index.js'),
    ),
  );
  await buildContext.rebuild();
  if (shouldWatch) {
    await buildContext.watch();
  }
}
