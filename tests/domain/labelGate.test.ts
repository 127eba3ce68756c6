import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createLabelGate, GATE_TICK_MS } from '@/domain/work/labelGate';

function createView() {
  const gate = createLabelGate();
  const admitted: string[] = [];
  function wait(ms: number) {
    for (let passed = GATE_TICK_MS; passed <= ms; passed += GATE_TICK_MS) gate.tick();
  }
  function hold(labels: string[], reads: number, everyMs = 100) {
    for (let read = 0; read < reads; read++) {
      admitted.push(...labels.filter((label) => gate.admits(label)));
      wait(everyMs);
    }
  }
  return { admitted, wait, hold };
}

test('different labels pass with no pause between them', () => {
  const { admitted, hold } = createView();
  for (const label of 'ABC') hold([label], 1, 0);
  expect(admitted).toEqual(['A', 'B', 'C']);
});

test.each([100, 600, 1_000, 2_900])('a label read every %i ms passes once', (everyMs) => {
  const { admitted, hold } = createView();
  hold(['A'], 100, everyMs);
  expect(admitted).toEqual(['A']);
});

test('two labels in view pass once each, read together or by turns', () => {
  const { admitted, hold } = createView();
  hold(['A', 'B'], 30);
  for (const label of 'AAABABBBBA'.repeat(5)) hold([label], 1);
  expect(admitted).toEqual(['A', 'B']);
});

test('the reads that pile up behind a stalled thread do not pass', () => {
  const { admitted, hold, wait } = createView();
  hold(['A'], 3, 600);
  // However long the stall, its timer fires once.
  wait(GATE_TICK_MS);
  hold(['A'], 150, 0);
  expect(admitted).toEqual(['A']);
});

test('a label taken away for a second passes again, once', () => {
  const { admitted, hold, wait } = createView();
  hold(['A'], 5);
  wait(1_000);
  hold(['A'], 50);
  expect(admitted).toEqual(['A', 'A']);
});

test('after a long absence, a single read is enough', () => {
  const { admitted, hold } = createView();
  hold(['A'], 2, 3_000);
  expect(admitted).toEqual(['A', 'A']);
});

test('every showing passes exactly once, however unevenly it is read', () => {
  const showing = fc.record({
    label: fc.constantFrom('A', 'B', 'C'),
    gaps: fc.array(fc.integer({ min: 0, max: 800 }), { minLength: 2 }),
    awayMs: fc.integer({ min: 900, max: 5_000 }),
  });
  const property = fc.property(fc.array(showing), (showings) => {
    const { admitted, hold, wait } = createView();
    for (const { label, gaps, awayMs } of showings) {
      for (const gap of gaps) hold([label], 1, gap);
      wait(awayMs);
    }
    expect(admitted).toEqual(showings.map(({ label }) => label));
  });
  fc.assert(property, { seed: 1 });
});
