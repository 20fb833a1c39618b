import type { KeyValueStorage } from '../../src/services/storage';
import type { AuthTokens, TokenStorage } from '../../src/services/tokenStorage';

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    getAllKeys: async () => [...items.keys()],
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}

export function createMemoryTokenStorage(): TokenStorage {
  let storedTokens: AuthTokens | null = null;
  return {
    getTokens: async () => storedTokens,
    async setTokens(tokens) {
      storedTokens = tokens;
    },
    async clearTokens() {
      storedTokens = null;
    },
  };
}
