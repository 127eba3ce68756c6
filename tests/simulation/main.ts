/** `npm run simulate -- [--days 500] [--seed N] [--shrink]` */
import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { TIME_ZONE } from '@/tests/support/fixtures';
import { startTestServer } from '@/tests/support/server';
import { simulate } from './simulate';

process.env.TZ = TIME_ZONE;

const { values } = parseArgs({
  options: {
    days: { type: 'string', default: '500' },
    seed: { type: 'string', default: String(randomInt(2 ** 31)) },
    shrink: { type: 'boolean', default: false },
  },
});

console.log(`Simulating ${values.days} days from seed ${values.seed}…`);
const server = await startTestServer();
try {
  const options = {
    numRuns: Number(values.days),
    seed: Number(values.seed),
    endOnFailure: !values.shrink,
  };
  console.log('Every promise held, through', await simulate(server, options));
} finally {
  await server.close();
}
