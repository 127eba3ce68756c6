/** Makes dist/: the server and its operator command, which run anywhere after `npm ci`. */
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { lockedPackages } from './lockedPackages';
import { MIGRATIONS_DIR } from './migrate';
import workspace from './package.json';

const root = join(import.meta.dirname, '..');
const dist = join(root, 'dist');
const writeJson = (file: string, value: object): Promise<void> =>
  writeFile(join(dist, file), `${JSON.stringify(value, null, 2)}\n`);

await rm(dist, { recursive: true, force: true });
await build({
  absWorkingDir: root,
  entryPoints: { main: 'server/main.ts', operator: 'server/operator/main.ts' },
  tsconfig: 'server/tsconfig.json',
  outdir: dist,
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
});
await cp(MIGRATIONS_DIR, join(dist, 'migrations'), { recursive: true });
await cp(join(root, '.env.example'), join(dist, '.env.example'));

const { name, version, type, engines } = workspace;
const lockfile = JSON.parse(await readFile(join(root, 'package-lock.json'), 'utf8'));
const packages = lockedPackages(lockfile.packages, 'server');
const dependencies = Object.fromEntries(
  Object.keys(workspace.dependencies).map((one) => [one, packages[`node_modules/${one}`]?.version]),
);

const node = 'node --env-file-if-exists=.env';
await writeJson('package.json', {
  name,
  version,
  private: true,
  type,
  engines,
  // exec, or a shell would stand between npm and the server and swallow SIGTERM.
  scripts: { start: `exec ${node} main.js`, operator: `${node} operator.js` },
  dependencies,
});
await writeJson('package-lock.json', {
  name,
  version,
  lockfileVersion: lockfile.lockfileVersion,
  packages: { '': { name, version, engines, dependencies }, ...packages },
});

console.log(
  'Built dist/. Copy it to the host and run `npm ci` there; .env.example has the settings.',
);
