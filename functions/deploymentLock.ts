/** An entry in the `packages` of a package-lock.json. */
interface LockEntry {
  version: string;
  dependencies?: Record<string, string>;
  optionalDependencies?: Record<string, string>;
  peerDependencies?: Record<string, string>;
  peerDependenciesMeta?: Record<string, { optional?: boolean }>;
}

/** Keyed by install location, such as `node_modules/express/node_modules/debug`. */
export type LockEntries = Record<string, LockEntry>;

/** Returns the location from which the package at `location` loads `name`, as Node resolves it. */
function resolveLocation(entries: LockEntries, location: string, name: string): string | undefined {
  const candidate = `${location && `${location}/`}node_modules/${name}`;
  if (candidate in entries) return candidate;
  if (!location) return undefined;
  const parentLocation = location.slice(0, Math.max(0, location.lastIndexOf('/node_modules/')));
  return resolveLocation(entries, parentLocation, name);
}

function getDependencyNames(entry: LockEntry): string[] {
  const requiredPeerNames = Object.keys(entry.peerDependencies ?? {}).filter(
    (name) => !entry.peerDependenciesMeta?.[name]?.optional,
  );
  const names = Object.keys({ ...entry.dependencies, ...entry.optionalDependencies });
  return [...names, ...requiredPeerNames];
}

/** Returns the entries of the top-level packages `packageNames`, and of all that they depend on. */
export function selectLockEntries(entries: LockEntries, packageNames: string[]): LockEntries {
  const selectedEntries: LockEntries = {};
  function addPackage(dependentLocation: string, name: string): void {
    const location = resolveLocation(entries, dependentLocation, name);
    const entry = location && entries[location];
    if (!entry || location in selectedEntries) return;
    selectedEntries[location] = entry;
    for (const dependencyName of getDependencyNames(entry)) addPackage(location, dependencyName);
  }
  for (const name of packageNames) addPackage('', name);
  return selectedEntries;
}
