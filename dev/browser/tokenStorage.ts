import type { TokenStorage } from '../../src/services/tokenStorage';

const TOKENS_KEY = 'chalkline.dev.tokens';

export const tokenStorage: TokenStorage = {
  getTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null'),
  setTokens: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
};
