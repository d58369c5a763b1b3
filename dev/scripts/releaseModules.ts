/** Metro writes paths with a leading slash, and esbuild without. Both start at the repository. */
const UNSHIPPED_PATH_PATTERN = /^\/?(dev|test|e2e|bench)\//;

/** `entryPath` must be listed, so that a change of path format cannot make the check pass. */
export function assertOnlyShippedModules(
  bundleName: string,
  entryPath: string,
  modulePaths: string[],
): void {
  if (!modulePaths.includes(entryPath)) {
    throw new Error(`The ${bundleName} bundle does not list its entry point ${entryPath}`);
  }
  const unshippedPaths = modulePaths.filter((path) => UNSHIPPED_PATH_PATTERN.test(path));
  if (unshippedPaths.length > 0) {
    throw new Error(`The ${bundleName} bundle contains ${unshippedPaths.join(', ')}`);
  }
}
