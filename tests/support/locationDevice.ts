import { computeDestinationPoint } from 'geolib';
import type { Coordinates } from '@/domain/model';
import type { Fix } from '@/domain/tracking/fix';
import type { LocationAccess } from '@/domain/tracking/status';
import { createFixInbox } from '@/services/device/fixInbox';
import type { FixReceiver } from '@/services/device/location';

/** So many metres from a place, by default to its east. */
export function away({ lat, lng }: Coordinates, metres: number, bearing = 90): Coordinates {
  const { latitude, longitude } = computeDestinationPoint({ lat, lng }, metres, bearing);
  return { lat: latitude, lng: longitude };
}

/** An accurate fix of a phone that stands still. */
export function fixAt({ lat, lng }: Coordinates, given: Partial<Fix> = {}): Fix {
  return { lat, lng, accuracy: 5, speed: 0, heading: null, takenAt: Date.now(), ...given };
}

/** A phone's location service. Like the real one, it outlives the app. It begins with no fix. */
export function createTestLocation() {
  let inbox = createFixInbox();
  const location = {
    permission: 'askable' as LocationAccess,
    /** What the driver does with the prompt. */
    answer: async (): Promise<LocationAccess> => 'precise',
    prompts: 0,
    updating: false,
    /** What a reading on demand gives. */
    reading: (): Fix | null => null,

    /** An update from the phone. Resolves when the app has finished with it. */
    async report(...fixes: Fix[]) {
      if (location.updating) await inbox.deliver(fixes);
    },
    /** After `phone.kill()`: updates go on, as they do when the system ends an app. */
    outliveApp() {
      inbox = createFixInbox();
      location.updating = true;
    },

    access: async () => location.permission,
    async askPermission() {
      location.prompts += 1;
      location.permission = await location.answer();
    },
    startUpdates: async () => void (location.updating = true),
    stopUpdates: async () => void (location.updating = false),
    readFix: async () => location.reading() ?? Promise.reject(new Error('No fix.')),
    deliverTo: (receiver: FixReceiver | null) => inbox.deliverTo(receiver),
    openInMaps: async () => undefined,
  };
  return location;
}
