import { openURL } from 'expo-linking';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { mapsLink } from '@/domain/navigation/mapsLink';
import type { Fix } from '@/domain/tracking/fix';
import { createFixInbox } from '@/services/device/fixInbox';
import type { LocationDevice } from '@/services/device/location';
import { palette } from '@/theme/palette';

// The phone stores this name, so a later release must keep it.
const TASK = 'kegaroo-fleet-tracking';

const UPDATES: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  // Android waits for both intervals and iOS ignores the first, so neither can be the ping rule.
  timeInterval: 5_000,
  distanceInterval: 0,
  // Left out, iOS pauses while the van is parked and never resumes in the background.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Run under way',
    notificationBody: 'Your dairy can see where you are until you pause or finish.',
    notificationColor: palette.primary,
  },
};

function fixFrom({ coords, timestamp }: Location.LocationObject): Fix {
  const { latitude: lat, longitude: lng, accuracy, speed, heading } = coords;
  return { lat, lng, accuracy, speed, heading, takenAt: timestamp };
}

const inbox = createFixInbox();

// At import, outside React: a task that fires before it is defined gets unregistered.
defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
  // An error is a lost fix or a lost permission, and the tracking service looks out for both.
  if (!error) await inbox.deliver(data.locations.map(fixFrom));
});

export const locationDevice: LocationDevice = {
  async access() {
    // First, because with location switched off iOS reports every app as refused.
    if (!(await Location.hasServicesEnabledAsync())) return 'switched_off';
    const { granted, canAskAgain, ios, android } = await Location.getForegroundPermissionsAsync();
    if (!granted) return canAskAgain ? 'askable' : 'refused';
    const rough = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
    return rough ? 'approximate' : 'precise';
  },
  async askPermission() {
    await Location.requestForegroundPermissionsAsync();
  },
  startUpdates: () => Location.startLocationUpdatesAsync(TASK, UPDATES),
  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
      await Location.stopLocationUpdatesAsync(TASK);
    }
  },
  readFix: () =>
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    }).then(fixFrom),
  deliverTo: inbox.deliverTo,
  async openInMaps(place) {
    await openURL(mapsLink(Platform.OS, place));
  },
};
