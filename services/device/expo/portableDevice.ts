import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import type { Device } from '@/services/device/types';
import { activity } from './activity';
import { openDatabase } from './database';
import { createNetworkWatcher } from './network';
import { createScanFeedback } from './scanFeedback';

type NativeOnly = 'secrets' | 'openSettings' | 'photos' | 'location' | 'push';

/** The adapters whose libraries run on every platform, which each entry point builds on. */
export function createPortableDevice(apiUrl: string): Omit<Device, NativeOnly> {
  return {
    apiUrl,
    appVersion: Constants.expoConfig?.version ?? '',
    now: Date.now,
    newId: randomUUID,
    openDatabase,
    openSocket: (url) => new WebSocket(url),
    network: createNetworkWatcher(apiUrl),
    activity,
    feedback: createScanFeedback(),
  };
}
