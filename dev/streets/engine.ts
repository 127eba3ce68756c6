/** Valhalla's npm build. It is optional, and has binaries for Linux and Apple silicon only. */
import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { engineConfig } from './engineConfig';

interface Engine {
  route(request: object): Promise<unknown>;
}

// Typed here, so that the type check passes without the package.
interface Valhalla {
  Actor: new (config: object) => Engine;
}

export function loadValhalla(): Valhalla | null {
  try {
    return createRequire(import.meta.url)('@valhallajs/valhallajs');
  } catch {
    return null;
  }
}

/** Builds tiles from OpenStreetMap XML in `directory`, which must outlive the engine. */
export async function buildEngine(
  { Actor }: Valhalla,
  directory: string,
  osm: string,
): Promise<Engine> {
  const config = engineConfig(join(directory, 'tiles'));
  const configFile = join(directory, 'valhalla.json');
  const osmFile = join(directory, 'streets.osm');
  await Promise.all([writeFile(configFile, JSON.stringify(config)), writeFile(osmFile, osm)]);

  const command = ['valhalla', 'build_tiles', '-c', configFile, osmFile];
  await promisify(execFile)('npx', ['--no', '--', ...command], { cwd: import.meta.dirname });
  return new Actor(config);
}
