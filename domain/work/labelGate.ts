/**
 * A camera reports a label for as long as it is in view, and says nothing when it leaves. The gate
 * turns those reads into one for each showing.
 *
 * It measures time in ticks of a timer, not by the clock. A stalled thread loses its ticks along
 * with its reads, so a stall does not look like the label leaving.
 */
export const GATE_TICK_MS = 100;

// expo-camera holds back repeats of a still label for 500 ms, and a browser polls every 300.
const MAYBE_GONE_TICKS = 9;
const SURELY_GONE_TICKS = 30;

interface LabelGate {
  tick(): void;
  /** Whether this read begins a new showing of the label. */
  admits(text: string): boolean;
}

export function createLabelGate(): LabelGate {
  const inView = new Map<string, { unseenFor: number; backFromGap: boolean }>();
  return {
    tick() {
      for (const [text, label] of inView) {
        label.unseenFor += 1;
        if (label.unseenFor >= SURELY_GONE_TICKS) inView.delete(text);
      }
    },
    admits(text) {
      const before = inView.get(text);
      const backFromGap = (before?.unseenFor ?? 0) >= MAYBE_GONE_TICKS;
      inView.set(text, { unseenFor: 0, backFromGap });
      // A slow decoder leaves gaps too. Only a prompt read after one shows that the label had left.
      return !before || (before.backFromGap && !backFromGap);
    },
  };
}
