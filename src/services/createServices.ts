import { Linking } from 'react-native';

import { appearance } from './appearance';
import { appState } from './appState';
import { audioPlayer } from './audioPlayer';
import { audioRecorder } from './audioRecorder';
import { backgroundTask } from './backgroundTask';
import { BarcodeCamera } from './BarcodeCamera';
import { createBillingService } from './billing';
import { createCrashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { createDocumentPicker } from './documentPicker';
import { fileSharing } from './fileSharing';
import { fileStore, persistFile } from './fileStore';
import { haptics } from './haptics';
import { skipUnchangedTimelines } from './homeWidgets';
import { identity } from './identity';
import { keepAwake } from './keepAwake';
import { createMediaPicker } from './mediaPicker';
import { createNetworkService } from './network';
import { createPermissionService } from './permissions';
import { createPushService } from './push';
import type { Services } from './Services';
import { socket } from './socket';
import { speechRecognizer } from './speechRecognizer';
import { speechSynthesizer } from './speechSynthesizer';
import { storage } from './storage';
import { tokenStorage } from './tokenStorage';
import { uploader } from './uploader';
import { VideoPlayer } from './VideoPlayer';
import { createHomeWidgetService, createLiveActivityService } from './widgetServices';

/** Builds the phone's services, for the API at `apiUrl`. */
export function createServices(apiUrl = process.env.EXPO_PUBLIC_API_URL): Services {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled.');
  const network = createNetworkService();
  const push = createPushService();

  return {
    apiUrl,
    appearance,
    appState,
    audioPlayer,
    audioRecorder,
    backgroundTask,
    BarcodeCamera,
    crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN, network),
    createBillingService,
    DateTimePicker,
    documentPicker: createDocumentPicker(persistFile),
    fileSharing,
    fileStore,
    haptics,
    homeWidgets: skipUnchangedTimelines(createHomeWidgetService()),
    identity,
    keepAwake,
    liveActivity: createLiveActivityService(),
    mediaPicker: createMediaPicker(persistFile),
    network,
    openSystemSettings: () => Linking.openSettings(),
    permissions: createPermissionService(push),
    push,
    socket,
    speechRecognizer,
    speechSynthesizer,
    storage,
    tokenStorage,
    uploader,
    VideoPlayer,
  };
}
