import type { PushGateway } from '@/services/device/push';

const PUSH_EVENT = 'kegaroo-push';

/** To push to the app, run `dispatchEvent(new Event('kegaroo-push'))` in its page. */
export const pushGateway: PushGateway = {
  register: async () => 'this-browser',
  onReceive(listener) {
    window.addEventListener(PUSH_EVENT, listener);
    return () => window.removeEventListener(PUSH_EVENT, listener);
  },
};
