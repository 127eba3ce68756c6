import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT = path.resolve(import.meta.dirname, '../..');
export const EXPORT_DIR = path.join(ROOT, 'dev/dist');
const STAMP = path.join(EXPORT_DIR, 'sources.sha256');

const SOURCES = [
  ...['app', 'assets', 'components', 'contexts', 'dev', 'domain', 'hooks', 'services', 'theme'],
  ...['app.json', 'babel.config.cjs', 'package-lock.json', 'tailwind.config.cjs'],
];
const GENERATED = /^dev\/(\.expo|data|dist|node_modules)$/;

function filesUnder(name: string): string[] {
  if (GENERATED.test(name)) return [];
  if (statSync(path.join(ROOT, name)).isFile()) return [name];
  return readdirSync(path.join(ROOT, name)).flatMap((child) => filesUnder(`${name}/${child}`));
}

function hashOfSources() {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap(filesUnder).sort()) {
    hash.update(file).update(readFileSync(path.join(ROOT, file)));
  }
  return hash.digest('hex');
}

/** Builds the dev entry for the web, unless the last build came from the same sources. */
export default async function exportWebApp() {
  const hash = hashOfSources();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === hash) return;
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: path.join(ROOT, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  writeFileSync(STAMP, hash);
}
