import type { SecretStore } from '@/types/device';

/** A browser has no secure store, which is why the web build is served only on request. */
export const secretStore: SecretStore = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
