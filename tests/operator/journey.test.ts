import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase } from '@/tests/support/database';
import { today } from '@/tests/support/fixtures';
import { startTestServer } from '@/tests/support/server';
import { confirm, deliver, finish, load, start, sync } from '@/tests/support/serverRecords';
import { decodeLabels, lines, operatorIn } from './rig';

test(
  'the operator sets up a new dairy, whose driver then finishes a run',
  { timeout: 240_000 },
  async () => {
    const database = await createDatabase({ migrated: false, managed: true });
    onTestFinished(database.drop);
    const folder = await mkdtemp(join(tmpdir(), 'kegaroo-operator-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    const operator = async (args: string[], input?: string) => {
      const { status, stdout, stderr } = await operatorIn(folder, database.url)(args, input);
      expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
      return stdout;
    };
    const importFile = async (kind: string, ...rows: string[]) => {
      await writeFile(
        join(folder, `${kind}.csv`),
        `\ufeff${lines(...rows).replaceAll('\n', '\r\n')}`,
      );
      return operator(['import', kind, `${kind}.csv`]);
    };
    const login = { email: 'sam@dairy.example', password: 'milk at four am' };
    const date = today();
    const dayFirst = date.split('-').map(Number).reverse().join('/');

    await operator(['migrate']);
    expect(await database.rows('SELECT FROM logins')).toHaveLength(0);
    const zone = ['--time-zone', 'Australia/Melbourne'];
    await operator(['dairy', 'add', '--name', 'Wattle Creek', '--contact', 'Dispatch', ...zone]);
    await operator(
      ['driver', 'add', login.email, '--name', 'Sam Sample', '--rego', '1ab 2cd'],
      `${login.password}\r\n`,
    );
    await importFile(
      'venues',
      'Venue,Address,Latitude,Longitude,Contact',
      `Café O'Brien,"12 Sample Lane, Fitzroy",-37.7985,144.9784,Mia Sample`,
    );
    expect(await importFile('kegs', 'Code;Litres', 'wc-0001;18 L')).toBe('Read 1 keg: 1 added.\n');
    await importFile(
      'runs',
      'Date,Run,Driver,Venue,Window start,Window end,Deliver,Collect',
      `${dayFirst},North,Sam Sample,Cafe O’Brien,6:30 am,7:30 am,1,`,
    );
    await operator(['labels', 'labels.html']);

    const sheet = await readFile(join(folder, 'labels.html'), 'utf8');
    const symbol = Buffer.from(/<svg.*?<\/svg>/s.exec(sheet)![0]);
    const [scanned] = await decodeLabels(await sharp(symbol).resize(300).png().toBuffer());

    const server = await startTestServer({ database });
    onTestFinished(server.close);
    const phone = await server.signIn(login);
    expect((await phone.get('/me')).body).toMatchObject({
      vehicleRego: '1AB 2CD',
      dairy: { name: 'Wattle Creek' },
    });
    const { body: snapshot } = await phone.get(`/runs?date=${date}`);
    const [[run], [stop]] = [snapshot.runs, snapshot.stops];
    const keg = snapshot.kegs.find(({ code }: { code: string }) => code === scanned);
    const morning = [start(run), load(run, keg), deliver(stop, keg), confirm(stop), finish(run)];
    expect(await sync(phone, morning)).toEqual(Array(5).fill('synced'));

    expect(JSON.parse(await operator(['day', dayFirst, '--json']))).toMatchObject({
      runs: [{ run: 'North', driver: 'Sam Sample', status: 'completed' }],
      deliveries: [{ venue: "Café O'Brien", delivered: ['WC-0001'], silent: false }],
      notices: [{ venue: "Café O'Brien", delivered: 1 }],
    });
    const tables = await operator(['day', dayFirst]);
    expect(tables).toMatch(/North +1 +Café O'Brien +06:30 to 07:30 +1 +0 +completed/);
    expect(tables).toMatch(/North +1 +Café O'Brien .* WC-0001\n/);
    expect(await operator(['keg', 'trail', 'wc0001'])).toMatch(
      /is at Café O'Brien.*load +at dairy +in transit.*deliver +in transit +at Café O'Brien/s,
    );
  },
);
