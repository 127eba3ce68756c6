import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '@/services/device/types';

// Pings go up while the phone is locked in a pocket, where the default refuses every read.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  read: (key) => SecureStore.getItemAsync(key, options),
  write: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};
