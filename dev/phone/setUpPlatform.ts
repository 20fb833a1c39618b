import Constants from 'expo-constants';

import { createServices } from '../../src/services/createServices';
import type { Services } from '../../src/services/Services';
import { buildApiUrl } from '../apiUrl';
import { createFakeIdentityService } from '../fakes/fakeIdentityService';

/** Returns the real services, for the API on the machine that runs Metro. */
export function setUpPlatform(): Services {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  const apiUrl = buildApiUrl(hostname);
  // The development server accepts only the ID tokens of its own fake providers.
  return { ...createServices(apiUrl), identity: createFakeIdentityService(apiUrl) };
}
