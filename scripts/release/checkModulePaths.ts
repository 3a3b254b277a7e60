const DEVELOPMENT_PATH = /^(dev|test|e2e|scripts|node_modules\/lullwake-dev)\/|^(?!node_modules\/).*__tests__\//

/**
 * Returns one error message for each development-only module. `modulePaths` are relative to the project root, and must
 * include `entryPath`, so that a change of the bundler's path format fails the check.
 */
export const checkModulePaths = (bundleName: string, modulePaths: string[], entryPath: string): string[] => {
  if (!modulePaths.includes(entryPath)) return [`The ${bundleName} bundle does not list its entry ${entryPath}`]

  return modulePaths
    .filter(path => DEVELOPMENT_PATH.test(path))
    .map(path => `The ${bundleName} bundle contains ${path}`)
}
