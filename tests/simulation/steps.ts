/** A day is a list of steps. A `pick` chooses among whatever the phone offers at that moment. */
import fc from 'fast-check';
import { KEG_EVENT_KINDS } from '@/domain/model';

const pick = fc.noBias(fc.nat(999));
const usually = fc.constantFrom(true, true, true, false);
const fault = fc.constantFrom(
  ...['none', 'none', 'none', 'lose-answer', 'lose-answer'],
  ...['lose-request', 'repeat', 'straggle', 'dawdle', 'portal'],
);

function step(weight: number, name: string, fields = {}) {
  const arbitrary = fc.record({
    name: fc.constant(name),
    who: fc.constantFrom(0, 1),
    pick,
    ...fields,
  });
  return { weight, arbitrary };
}

const anyStep = fc.oneof(
  step(10, 'start'),
  step(1, 'pause'),
  step(1, 'finish'),
  step(2, 'arrive'),
  step(30, 'scan', {
    kind: fc.constantFrom(...KEG_EVENT_KINDS, 'deliver', 'collect'),
    keg: pick,
    rightKeg: usually,
  }),
  step(5, 'undo'),
  step(5, 'confirm', { silent: fc.boolean() }),
  step(3, 'logProblem', { keepOpen: fc.boolean(), withPhoto: fc.boolean() }),
  step(1, 'skip'),
  step(5, 'takePhoto'),
  step(2, 'removePhoto'),
  step(4, 'message'),
  step(1, 'messagePhoto'),
  step(4, 'pullToRefresh'),

  step(6, 'signal', { on: fc.boolean() }),
  step(5, 'badLink', { faults: fc.array(fault, { minLength: 1, maxLength: 7 }) }),
  step(4, 'wait'),
  step(3, 'killApp'),
  step(1, 'restartServer', { expireTokens: fc.boolean() }),
  step(1, 'expireSignIn'),
  step(2, 'drift', { minutes: fc.integer({ min: -90, max: 90 }) }),
  step(1, 'cancelRun'),
  step(2, 'reply'),
);

const SETTING_OFF = [0, 1].map((who) => ({ name: 'start', who, pick: 0 }));

export const anyDay = fc
  .array(anyStep, { maxLength: 200, size: 'max' })
  .map((steps) => [...SETTING_OFF, ...steps]);
