import * as SecureStore from 'expo-secure-store';

export interface AuthTokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  getTokens(): Promise<AuthTokens | null>;
  setTokens(tokens: AuthTokens): Promise<void>;
  clearTokens(): Promise<void>;
}

const TOKENS_KEY = 'chalkline.tokens';

// The voice assistant and background tasks read the tokens while the phone is locked.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  async getTokens() {
    const json = await SecureStore.getItemAsync(TOKENS_KEY, STORE_OPTIONS);
    return json === null ? null : (JSON.parse(json) as AuthTokens);
  },
  setTokens: (tokens) =>
    SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), STORE_OPTIONS),
  clearTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, STORE_OPTIONS),
};
