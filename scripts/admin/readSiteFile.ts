import { readFile } from 'node:fs/promises';

import { ValidationError } from './validation';

/** Returns the JSON value in the file at `path`, without validating it. */
export async function readSiteFile(path: string): Promise<unknown> {
  const bytes = await readFile(path);
  try {
    // TextDecoder drops a byte order mark. `fatal` rejects other encodings, which corrupt names.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new ValidationError(`${path} must be JSON saved as UTF-8: ${(error as Error).message}`);
  }
}
