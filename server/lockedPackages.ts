type Ranges = Record<string, string>;

interface LockedPackage {
  version: string;
  dependencies?: Ranges;
  optionalDependencies?: Ranges;
  peerDependencies?: Ranges;
  peerDependenciesMeta?: Record<string, { optional?: boolean }>;
}

/** A lockfile's `packages`: each installed folder, by its path. */
type Packages = Record<string, LockedPackage>;

/**
 * The part of the repository's lockfile that one workspace runs on, laid out as if that workspace
 * stood alone. A host then installs the very versions that were tested, and nothing of the app's.
 */
export function lockedPackages(all: Packages, workspace: string): Packages {
  const needed = new Set([workspace]);
  for (const path of needed) {
    for (const name of requiredBy(all[path])) {
      const found = placesToLook(path, name).find((place) => place in all);
      if (found) needed.add(found);
    }
  }
  needed.delete(workspace);

  const alone: Packages = {};
  for (const [path, locked] of Object.entries(all).filter(([path]) => needed.has(path))) {
    const moved = path.startsWith(`${workspace}/`) ? path.slice(workspace.length + 1) : path;
    if (moved in alone) throw new Error(`The server needs two versions of ${moved}. Align them.`);
    alone[moved] = locked;
  }
  return alone;
}

function requiredBy(locked?: LockedPackage): string[] {
  const peers = Object.keys(locked?.peerDependencies ?? {}).filter(
    (name) => !locked?.peerDependenciesMeta?.[name]?.optional,
  );
  return [...Object.keys({ ...locked?.dependencies, ...locked?.optionalDependencies }), ...peers];
}

/** Where Node looks for a package, nearest first. */
function placesToLook(from: string, name: string): string[] {
  const folders = from.split('/');
  return Array.from({ length: folders.length + 1 }, (_, up) =>
    [...folders.slice(0, folders.length - up), 'node_modules', name].join('/'),
  );
}
