import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Returns the files under `rootDirectory` as relative paths. An excluded directory is not read. */
export function listFiles(rootDirectory: string, excludedPatterns: readonly RegExp[], subdirectory = ''): string[] {
  return readdirSync(path.join(rootDirectory, subdirectory), { withFileTypes: true }).flatMap((entry) => {
    const entryPath = path.posix.join(subdirectory, entry.name);
    if (excludedPatterns.some((pattern) => pattern.test(entryPath))) return [];
    return entry.isDirectory() ? listFiles(rootDirectory, excludedPatterns, entryPath) : [entryPath];
  });
}
