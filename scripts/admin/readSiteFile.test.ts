import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readSiteFile } from './readSiteFile';

const JSON_TEXT = '{\r\n  "name": "Résidence Zoë"\r\n}\r\n';
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'beckon-admin-'));
const path = join(temporaryDirectory, 'site.json');

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

describe('readSiteFile', () => {
  it('reads UTF-8 with a byte order mark', async () => {
    writeFileSync(path, `\uFEFF${JSON_TEXT}`);

    expect(await readSiteFile(path)).toEqual({ name: 'Résidence Zoë' });
  });

  it.each(['latin1', 'utf16le'])('rejects a file saved as %s', async (encoding) => {
    writeFileSync(path, JSON_TEXT, encoding);

    await expect(readSiteFile(path)).rejects.toThrow('must be JSON saved as UTF-8');
  });

  it('reports the position of a syntax error', async () => {
    writeFileSync(path, '{"name": "Rowan House",}');

    await expect(readSiteFile(path)).rejects.toThrow('position 23');
  });
});
