import type { KeyValueStorage } from '../../../mobile/src/services/storage';

export function createBrowserStorage(phoneId: string): KeyValueStorage {
  const prefix = `${phoneId}/`;
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    listKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
