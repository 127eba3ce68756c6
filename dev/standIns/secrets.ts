import type { SecretStore } from '@/services/device/types';

/** A browser has no keychain. Like one, this outlives a reload. */
export const secrets: SecretStore = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
