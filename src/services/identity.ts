import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import type { IdentityProvider } from '../api';
import { hasErrorCode } from './nativeErrors';

export interface IdentityService {
  /** Tests whether `provider` is configured for this platform. */
  isSupported(provider: IdentityProvider): boolean;
  /** Shows the provider's sign-in sheet. Resolves to null when the user cancels. */
  requestIdToken(provider: IdentityProvider): Promise<string | null>;
}

async function requestAppleIdToken(): Promise<string | null> {
  try {
    return (await signInAsync({ requestedScopes: [AppleAuthenticationScope.EMAIL] })).identityToken;
  } catch (error) {
    if (hasErrorCode(error, 'ERR_REQUEST_CANCELED')) return null;
    throw error;
  }
}

async function requestGoogleIdToken(provider: IdentityProvider): Promise<string | null> {
  GoogleSignin.configure({
    webClientId: provider.webClientId ?? undefined,
    iosClientId: provider.iosClientId ?? undefined,
  });
  await GoogleSignin.hasPlayServices();
  // Android would otherwise reuse the previous account and offer no choice.
  await GoogleSignin.signOut();
  return (await GoogleSignin.signIn()).data?.idToken ?? null;
}

export const identity: IdentityService = {
  isSupported: ({ iosClientId, webClientId }) =>
    (Platform.OS === 'ios' ? iosClientId : webClientId) !== null,
  requestIdToken: (provider) =>
    provider.name === 'apple' ? requestAppleIdToken() : requestGoogleIdToken(provider),
};
