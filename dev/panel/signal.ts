/** The phone's signal. Cutting it fails all traffic to the API, also what is already under way. */
import { createStore } from 'zustand/vanilla';
import type { Device, DeviceSocket } from '@/services/device/types';

const CUT_KEY = 'kegaroo.signalCut';

export const signal = createStore(() => localStorage.getItem(CUT_KEY) === null);

export function setSignal(on: boolean): void {
  if (on) localStorage.removeItem(CUT_KEY);
  else localStorage.setItem(CUT_KEY, 'yes');
  signal.setState(on);
}

/** axios and tus both send by XMLHttpRequest. */
function interceptRequests(apiUrl: string): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    toApi = false;

    open(method: string, url: string | URL, async = true): void {
      this.toApi = String(url).startsWith(apiUrl);
      super.open(method, url, async);
    }

    send(body?: XMLHttpRequestBodyInit | null): void {
      if (!this.toApi) return super.send(body);
      const fail = (): void => {
        this.dispatchEvent(new ProgressEvent('error'));
        this.abort();
      };
      if (!signal.getState()) return void setTimeout(fail);
      this.addEventListener('loadend', signal.subscribe(fail));
      super.send(body);
    }
  };
}

/** Closing a real one as it dials would log a warning with the access token in it. */
function deadSocket(): DeviceSocket {
  const socket = { send() {}, close() {}, onmessage: null, onerror: null, onclose() {} };
  setTimeout(() => socket.onclose());
  return socket;
}

export function withSignal({ apiUrl, network }: Device): Pick<Device, 'network' | 'openSocket'> {
  interceptRequests(apiUrl);
  return {
    network: {
      watch(listener) {
        const leaveSignal = signal.subscribe((on) => listener(on));
        const leaveNetwork = network.watch((connected) => listener(connected && signal.getState()));
        return () => {
          leaveSignal();
          leaveNetwork();
        };
      },
    },
    openSocket(url) {
      if (!signal.getState()) return deadSocket();
      const socket = new WebSocket(url);
      socket.addEventListener(
        'close',
        signal.subscribe(() => socket.close()),
      );
      return socket;
    },
  };
}
