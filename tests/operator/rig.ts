import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { OperatorError } from '@/server/operator/errors';
import { describeProblem, ImportError } from '@/server/operator/imports/outcome';

const ROOT = join(import.meta.dirname, '../..');

export interface Outcome {
  status: number;
  stdout: string;
  stderr: string;
}

/** The real command, typed in `folder` the way that the docs give it for scripts. */
export function operatorIn(folder: string, databaseUrl: string) {
  const env = { ...process.env, DATABASE_URL: databaseUrl, TZ: 'America/New_York' };
  return (args: string[], input = '') =>
    new Promise<Outcome>((resolve) => {
      const command = ['--prefix', ROOT, 'run', '--silent', 'operator', '--', ...args];
      const child = execFile('npm', command, { cwd: folder, env }, (error, stdout, stderr) =>
        resolve({ status: Number(error?.code ?? 0), stdout, stderr }),
      );
      child.stdin!.end(input);
    });
}

export const lines = (...rows: string[]) => `${rows.join('\n')}\n`;

/** What the operator is told about an import that has to fail. */
export async function complaints(attempt: Promise<unknown>): Promise<string[]> {
  const error = await attempt.then(
    () => new Error('The import was accepted.'),
    (cause) => cause,
  );
  if (error instanceof ImportError) return error.problems.map(describeProblem);
  if (error instanceof OperatorError) return [error.message];
  throw error;
}

const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasm)).buffer } });

export async function decodeLabels(png: Buffer): Promise<string[]> {
  const found = await readBarcodes(new Uint8Array(png), { formats: ['QRCode'] });
  return found.map(({ text }) => text).sort();
}
