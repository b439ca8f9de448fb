const MAX_BUNDLE_BYTES = 5_500_000;

// A source map names each module by its path from the project root, with a leading slash.
const ENTRY_SOURCE = '/index.ts';
const TOOLING_SOURCE = /^\/(dev|test)\/|^\/src\/.*\.test\.tsx?$/;

/** `sources` is the `sources` array of the bundle's source map. */
export function findBundleFaults(byteCount: number, sources: string[]): string[] {
  const faults = sources
    .filter((source) => TOOLING_SOURCE.test(source))
    .map((source) => `contains ${source}`);
  if (!sources.includes(ENTRY_SOURCE)) {
    faults.push(`has no source named ${ENTRY_SOURCE}, so the format of its source paths is unknown`);
  }
  if (byteCount > MAX_BUNDLE_BYTES)
    faults.push(`has ${byteCount} bytes, over the limit of ${MAX_BUNDLE_BYTES}`);
  return faults;
}
