import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const PLATFORMS = ['android', 'ios', 'web'];

// Expo writes each source as a path from the repository root, with a leading slash.
const APP_SOURCE = '/App.tsx';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests|benchmarks)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readSources(bundleDirectory: string): string[] {
  const fileNames = existsSync(bundleDirectory) ? readdirSync(bundleDirectory) : [];
  return fileNames
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((json) => sourceMapSchema.parse(JSON.parse(json)).sources);
}

/** Lists each development module in an Expo export, and each platform that cannot be checked. */
export function findBundleProblems(exportDirectory: string): string[] {
  return PLATFORMS.flatMap((platform) => {
    const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
    const sources = readSources(bundleDirectory);
    if (!sources.includes(APP_SOURCE)) {
      return [`${platform}: no source map in ${bundleDirectory} lists ${APP_SOURCE}`];
    }
    return sources
      .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
      .map((source) => `${platform}: the production bundle contains ${source}`);
  });
}
