import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '../src/App';
import { DevOverlay } from './overlay/DevOverlay';
import type { Services } from '../src/services/Services';

// Each module is loaded only on its own platform, because native modules throw in a browser.
const { setUpPlatform }: { setUpPlatform: () => Services } =
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  Platform.OS === 'web' ? require('./browser/setUpPlatform') : require('./phone/setUpPlatform');

registerRootComponent(createApp(setUpPlatform(), DevOverlay));
