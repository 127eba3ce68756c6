/**
 * Slows password guessing without letting one client lock out another. Failures count against an
 * email at an address: never against the email alone, which anyone could use up, nor against the
 * address alone, which a depot or a mobile carrier shares among many drivers. An address that
 * tries one email after another is slowed down instead, and a right password still gets through.
 */
import { Mutex } from 'async-mutex';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ApiError } from '@/server/http/apiError';

const WINDOW_SECONDS = 10 * 60;
export const FAILURES_MAX = 10;
/** An address with this many failures is trying many emails, and gets fewer guesses at each. */
export const SUSPECT_AFTER_FAILURES = 50;
export const SUSPECT_FAILURES_MAX = 3;
export const SUSPECT_PAUSE_MS = 2000;
export const WAITING_PER_ADDRESS_MAX = 100;

type Guard = <Result>(ip: string, email: string, attempt: () => Promise<Result>) => Promise<Result>;
type InTurn = <Result>(address: string, attempt: () => Promise<Result>) => Promise<Result>;

export function limitSignIns(): Guard {
  const failures = new RateLimiterMemory({ points: FAILURES_MAX, duration: WINDOW_SECONDS });
  const failuresOf = async (key: string): Promise<number> =>
    (await failures.get(key))?.consumedPoints ?? 0;
  const inTurn = takeTurns();

  return (ip, email, attempt) => {
    const address = subscriberOf(ip);
    const pair = `${address} ${email}`;
    return inTurn(address, async () => {
      const suspect = (await failuresOf(address)) >= SUSPECT_AFTER_FAILURES;
      if ((await failuresOf(pair)) >= (suspect ? SUSPECT_FAILURES_MAX : FAILURES_MAX)) {
        throw new ApiError('too_many_attempts');
      }
      try {
        const result = await attempt();
        await failures.delete(pair);
        return result;
      } catch (error) {
        if (error instanceof ApiError && error.refusal.error === 'wrong_credentials') {
          await Promise.all([failures.penalty(address), failures.penalty(pair)]);
          // Within its turn, so that neither hanging up nor asking in parallel skips the wait.
          if (suspect) await new Promise((waited) => setTimeout(waited, SUSPECT_PAUSE_MS));
        }
        throw error;
      }
    });
  };
}

/** One attempt at a time from each address, so a burst neither outruns the count nor hogs the CPU. */
function takeTurns(): InTurn {
  const queues = new Map<string, { turns: Mutex; length: number }>();
  return async (address, attempt) => {
    const queue = queues.get(address) ?? { turns: new Mutex(), length: 0 };
    if (queue.length >= WAITING_PER_ADDRESS_MAX) throw new ApiError('too_many_attempts');
    queue.length++;
    queues.set(address, queue);
    try {
      return await queue.turns.runExclusive(attempt);
    } finally {
      if (--queue.length === 0) queues.delete(address);
    }
  };
}

/** An IPv6 subscriber has a whole /64 to choose addresses from. */
function subscriberOf(ip: string): string {
  // Some proxies add the client's port.
  if (ip.includes('.')) return ip.replace(/:\d+$/, '');
  const [head = [], tail = []] = ip.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = Array.from({ length: 8 - head.length - tail.length }, () => '0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}
