/**
 * Random working days on the real services, SQLite, server and PostgreSQL. The seed fixes the
 * steps. How requests interleave is left to the machine, so a failure may take a few runs to repeat.
 */
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { drive } from './driving';
import { MISHAPS } from './mishaps';
import { checkPromises } from './promises';
import { anyDay } from './steps';
import { createWorld, heal } from './world';

const HEALING_ROUNDS = 200;

async function takeStep({ server, kegs, vans }, step) {
  const van = vans[step.who];
  if (step.name in MISHAPS) return MISHAPS[step.name](van, step, server);
  if (!van.phone.driver) await heal(van);
  await drive(van, kegs, step);
  // Lets requests get part of the way before the next step.
  await sleep(step.pick % 3);
}

async function sendEverything(van) {
  const { phone } = van;
  const waiting = () => phone.unsynced.filter(({ rejectReason }) => !rejectReason);
  for (let round = 0; round < HEALING_ROUNDS; round++) {
    await heal(van);
    const { driver } = phone;
    await driver?.outbox.retryNow();
    const upToDate =
      driver && !driver.work.downloadError.getState() && !driver.chat.downloadError.getState();
    if (upToDate && phone.driver === driver && waiting().length === 0) return;
    await sleep(25);
  }
  assert.fail(`Still waiting on a good link: ${JSON.stringify(waiting())}`);
}

async function liveDay(server, steps, tally) {
  const world = await createWorld(server);
  try {
    for (const step of steps) await takeStep(world, step);
    for (const { phone } of world.vans) await phone.link.drained();
    // Twice round, so that the first phone also learns what the second sent.
    for (const van of [...world.vans, ...world.vans]) await sendEverything(van);
    await checkPromises(world);

    for (const { saw, phone } of world.vans) {
      tally.records += saw.records.size;
      tally.rejected += phone.unsynced.length;
      tally.photos += saw.photos.size;
      tally.messages += saw.messages.length;
    }
    tally.mishaps += steps.filter(({ name }) => name in MISHAPS).length;
  } finally {
    for (const { phone } of world.vans) await phone.close();
  }
}

/** Throws at the first day that breaks a promise. Otherwise tells how much the days held. */
export async function simulate(server, options: fc.Parameters<unknown>) {
  const tally = { records: 0, rejected: 0, photos: 0, messages: 0, mishaps: 0 };
  const everyDay = fc.asyncProperty(fc.noBias(anyDay), (steps) => liveDay(server, steps, tally));
  await fc.assert(everyDay, options);
  return tally;
}
