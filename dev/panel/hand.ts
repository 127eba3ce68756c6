/** Holds labels up to the camera as a person would: each until the phone beeps, then the next. */
import { createStore } from 'zustand/vanilla';
import type { CanvasCamera } from '@/dev/camera/canvasCamera';
import type { Readable } from '@/services/store';
import { COOL_ROOM_URL } from './coolRoom';

const LINGER_MS = 700;
// The Scanner takes a label that comes back sooner for one that never left.
const AWAY_MS = 1500;

interface HandState {
  /** The first is in view, and the others wait their turn. */
  codes: string[];
  webcam: boolean;
  cameraAllowed: boolean;
}

export interface Hand {
  state: Readable<HandState>;
  hold(codes: string[]): void;
  heardBeep(): void;
  setCamera(change: Partial<Omit<HandState, 'codes'>>): void;
}

export function createHand(camera: CanvasCamera): Hand {
  const state = createStore<HandState>(() => ({ codes: [], webcam: false, cameraAllowed: true }));
  const loweredAt = new Map<string | undefined, number>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function hold(codes: string[]): void {
    clearTimeout(timer);
    loweredAt.set(state.getState().codes[0], Date.now());
    state.setState({ codes });
    const { cameraAllowed, webcam } = state.getState();
    if (!cameraAllowed) return void camera.show({ kind: 'denied' });
    if (webcam) return void camera.show({ kind: 'webcam' });

    const [code] = codes;
    const wait = (loweredAt.get(code) ?? 0) + AWAY_MS - Date.now();
    if (!code || wait > 0) void camera.show({ kind: 'image', url: COOL_ROOM_URL });
    if (code) timer = setTimeout(() => camera.show({ kind: 'label', code }), Math.max(wait, 0));
  }

  hold([]);
  return {
    state,
    hold,
    heardBeep() {
      clearTimeout(timer);
      timer = setTimeout(() => hold(state.getState().codes.slice(1)), LINGER_MS);
    },
    setCamera(change) {
      state.setState(change);
      hold([]);
    },
  };
}
