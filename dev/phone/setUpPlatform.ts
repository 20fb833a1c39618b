import Constants from 'expo-constants';

import { createServices } from '../../src/services/createServices';
import type { Services } from '../../src/services/Services';
import { buildApiUrl } from '../apiUrl';

/** Returns the real services, for the API on the machine that runs Metro. */
export function setUpPlatform(): Services {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return createServices(buildApiUrl(hostname));
}
