import type { IdentityService } from '../../src/services/identity';

/** Gets its ID tokens from the fake providers of the development server at `apiUrl`. */
export function createFakeIdentityService(apiUrl: string): IdentityService {
  return {
    isSupported: () => true,
    async requestIdToken({ name }) {
      const response = await fetch(`${apiUrl}/dev/id-token`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ provider: name }),
      });
      const { idToken }: { idToken: string } = await response.json();
      return idToken;
    },
  };
}
