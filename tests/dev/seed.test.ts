import { once } from 'node:events';
import { get } from 'node:http';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { prepareDatabase } from '@/dev/launch/database';
import logins from '@/dev/logins.json';
import { createDemo } from '@/tests/support/demo';
import { createClient } from '@/tests/support/serverClient';
import { dayOf, expectFreshMorning, work } from './day';

const [demoDriver, otherDairy, colleague, noRuns, inactive, noDairy] = logins;
const demo = await createDemo();
beforeAll(demo.start);
afterAll(demo.remove);

async function whatTheySee(login: typeof demoDriver) {
  const client = await demo.signIn(login);
  return { client, me: (await client.get('/me')).body, day: await dayOf(client) };
}

describe('the logins, in their order', () => {
  test('the demo driver has a loaded run, a second run, a month behind them and one unread message', async () => {
    const { client, day } = await whatTheySee(demoDriver);
    expectFreshMorning(day);

    const stats = (await client.get('/history/stats?days=30')).body;
    expect(stats.runsCompleted).toBeGreaterThan(25);
    expect(stats.onTimePercent).toBeGreaterThan(85);
    expect(stats.onTimePercent).toBeLessThan(100);
    expect(stats.problemCount).toBeGreaterThan(3);

    const { conversations } = (await client.get('/conversations')).body;
    expect(conversations.map(({ unread }) => unread).filter(Boolean)).toEqual([1]);
  });

  test('the second drives for another dairy, and the third is a colleague with another run', async () => {
    const [first, second, third] = await Promise.all(
      [demoDriver, otherDairy, colleague].map(whatTheySee),
    );
    expect(second.me.dairyId).not.toBe(first.me.dairyId);
    expect(third.me.dairyId).toBe(first.me.dairyId);
    for (const { client, day } of [second, third]) {
      expect(day.runs).toHaveLength(1);
      expect(first.day.runs.map(({ name }) => name)).not.toContain(day.runs[0].name);
      await work(client, day, day.runs[0], day.stops.length);
    }
  });

  test('the last three have no runs, are inactive, and have no dairy', async () => {
    expect((await whatTheySee(noRuns)).day.runs).toEqual([]);
    expect(await demo.logIn(inactive)).toMatchObject({
      status: 403,
      body: { error: 'account_not_active' },
    });
    expect(await demo.logIn(noDairy)).toMatchObject({ status: 403, body: { error: 'no_dairy' } });
  });
});

test('everybody on the run has an avatar that is a picture', async () => {
  const { me, day } = await whatTheySee(demoDriver);
  for (const { avatarUrl } of [me, ...day.venues, ...day.contacts]) {
    const picture = await (await fetch(avatarUrl)).arrayBuffer();
    expect(await sharp(picture).metadata()).toMatchObject({ width: 96, height: 96 });
  }
});

describe('the desk', () => {
  test.each(['cross-site', 'same-site', 'none', ''])(
    'refuses a request from "%s"',
    async (site) => {
      const headers = site ? { 'sec-fetch-site': site } : undefined;
      const page = createClient(demo.appUrl);
      expect((await page.post('/desk/reset', {}, headers)).status).toBe(403);
      expect((await page.get('/desk/logins', headers)).status).toBe(403);
    },
  );

  test('refuses a page that reached it under another name', async () => {
    const headers = { host: 'elsewhere.example', 'sec-fetch-site': 'same-origin' };
    const [answer] = await once(get(`${demo.appUrl}/desk/logins`, { headers }), 'response');
    expect(answer.resume().statusCode).toBe(403);
  });

  test('is no part of the API', async () => {
    const client = await demo.signIn(demoDriver);
    expect((await client.get('/desk/logins', { 'sec-fetch-site': 'same-origin' })).status).toBe(
      404,
    );
  });

  test('refuses an unknown time zone, and does not remember it', async () => {
    expect((await demo.desk('day', { timeZone: 'Mars/Olympus' })).status).toBe(422);
    expect(demo.settings().instance.timeZone).toBe('Australia/Melbourne');
  });
});

test('a seed that was cut short is begun again', async () => {
  await demo.stop();
  // The venues' import refuses these avatars, after the dairies and drivers have gone in.
  await expect(prepareDatabase(demo.settings(), 'nowhere', { afresh: true })).rejects.toThrow();
  await demo.start();
  expectFreshMorning((await whatTheySee(demoDriver)).day);
});
