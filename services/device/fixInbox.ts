import type { FixReceiver, LocationDevice } from './location';

interface FixInbox extends Pick<LocationDevice, 'deliverTo'> {
  deliver: FixReceiver;
}

/** A fix can launch the app, and then comes before the services that take it have opened. */
export function createFixInbox(): FixInbox {
  let receiver: FixReceiver | null = null;
  let open: () => void;
  const opened = new Promise<void>((resolve) => (open = resolve));
  return {
    deliverTo(next) {
      receiver = next;
      open();
    },
    async deliver(fixes) {
      await opened;
      await receiver?.(fixes);
    },
  };
}
