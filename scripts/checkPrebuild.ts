// Generates the native projects for both targets in temporary copies, and checks what they declare.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { assertHandheldProject } from './prebuild/assertHandheldProject';
import { assertTvProject } from './prebuild/assertTvProject';
import { generateNativeProject } from './prebuild/nativeProject';

async function checkPrebuild(): Promise<void> {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'beckon-prebuild-'));
  try {
    assertHandheldProject(await generateNativeProject(temporaryDirectory, 'handheld'));
    assertTvProject(await generateNativeProject(temporaryDirectory, 'tv'));
    console.log('The handheld and TV projects have the expected native configuration.');
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}

checkPrebuild().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
