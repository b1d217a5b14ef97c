import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findBundleProblems } from './findBundleProblems';

let exportDirectory;

function writeSourceMap(platform, sources, fileName = 'index.js.map') {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  mkdirSync(bundleDirectory, { recursive: true });
  writeFileSync(path.join(bundleDirectory, fileName), JSON.stringify({ sources }));
}

beforeEach(() => {
  exportDirectory = mkdtempSync(path.join(tmpdir(), 'beckon-export-'));
  for (const platform of ['android', 'ios', 'web']) {
    writeSourceMap(platform, ['/App.tsx']);
  }
});

afterEach(() => rmSync(exportDirectory, { recursive: true }));

it('accepts bundles that hold only production modules', () => {
  expect(findBundleProblems(exportDirectory)).toEqual([]);
});

it.each(['android', 'ios', 'web'])('reports a dev module in the %s bundle', (platform) => {
  writeSourceMap(platform, ['/App.tsx', '/dev/emulatorConfig.ts']);

  expect(findBundleProblems(exportDirectory)).toEqual([
    `${platform}: the production bundle contains /dev/emulatorConfig.ts`,
  ]);
});

it('reports a dev module in a lazily loaded chunk', () => {
  writeSourceMap('web', ['/dev/seed/staff.ts'], 'chunk.js.map');

  expect(findBundleProblems(exportDirectory)).toEqual([
    'web: the production bundle contains /dev/seed/staff.ts',
  ]);
});

it('accepts a dev directory inside a package', () => {
  writeSourceMap('ios', ['/App.tsx', '/node_modules/library/dev/index.js']);

  expect(findBundleProblems(exportDirectory)).toEqual([]);
});

it('reports a platform that has no source map', () => {
  rmSync(path.join(exportDirectory, '_expo/static/js/ios'), { recursive: true });

  expect(findBundleProblems(exportDirectory)).toEqual([
    expect.stringContaining('ios: no source map'),
  ]);
});
