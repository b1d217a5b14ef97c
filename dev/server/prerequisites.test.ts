import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkEmulatorPrerequisites, findChromium } from './prerequisites';

let binDirectory;

function createExecutable(name, exitCode = 0) {
  const executablePath = path.join(binDirectory, name);
  writeFileSync(executablePath, `#!/bin/sh\nexit ${exitCode}\n`, { mode: 0o755 });
  return executablePath;
}

beforeEach(() => {
  binDirectory = mkdtempSync(path.join(tmpdir(), 'beckon-bin-'));
  jest.replaceProperty(process, 'env', { PATH: binDirectory });
});

afterEach(() => {
  jest.restoreAllMocks();
  rmSync(binDirectory, { recursive: true });
});

describe('checkEmulatorPrerequisites', () => {
  it('names Java when it is missing', () => {
    createExecutable('firebase');

    expect(checkEmulatorPrerequisites).toThrow('Java was not found');
  });

  it('names Java when the command on PATH fails', () => {
    createExecutable('firebase');
    createExecutable('java', 1);

    expect(checkEmulatorPrerequisites).toThrow('Java was not found');
  });

  it('names the Firebase CLI when it is missing', () => {
    createExecutable('java');

    expect(checkEmulatorPrerequisites).toThrow('The Firebase CLI was not found');
  });
});

describe('findChromium', () => {
  it('finds Chromium on PATH', () => {
    const expectedPath = createExecutable('chromium');

    expect(findChromium()).toBe(expectedPath);
  });

  it('prefers CHROMIUM_PATH', () => {
    createExecutable('chromium');
    process.env.CHROMIUM_PATH = createExecutable('custom-browser');

    expect(findChromium()).toBe(process.env.CHROMIUM_PATH);
  });

  it('names CHROMIUM_PATH when Chromium is missing', () => {
    expect(findChromium).toThrow('set CHROMIUM_PATH');
  });
});
