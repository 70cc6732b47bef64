const PRODUCTION_ENTRY = '/index.tsx';
const DEVELOPMENT_DIRECTORIES = ['/dev/', '/test/', '/packages/core/testing/'];

/** `sources` is the module list of a source map, in which `/` is the repository root. */
export function findDevelopmentSources(sources: readonly string[]): string[] {
  if (!sources.includes(PRODUCTION_ENTRY)) {
    throw new Error(`sources lacks "${PRODUCTION_ENTRY}": the entry or the source map's path format has changed`);
  }
  return sources.filter((source) => DEVELOPMENT_DIRECTORIES.some((directory) => source.startsWith(directory)));
}
