import { FakeAppStateService } from './FakeAppStateService';
import { createFakeAudioRecorder } from './fakeAudioRecorder';
import { FakeBackgroundTaskService } from './FakeBackgroundTaskService';
import { FakeBarcodeCamera } from './FakeBarcodeCamera';
import { FakeBillingService } from './FakeBillingService';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeHomeWidgetService } from './FakeHomeWidgetService';
import { createFakeIdentityService } from './fakeIdentityService';
import { FakeLiveActivityService } from './FakeLiveActivityService';
import { FakeNetworkService } from './FakeNetworkService';
import { FakePermissionService } from './FakePermissionService';
import { FakePushService } from './FakePushService';
import { FakeSocketService } from './FakeSocketService';
import { createFetchUploader } from './fetchUploader';
import { createMemoryStorage, createMemoryTokenStorage } from './memoryStorage';
import { createId } from '../../src/lib';
import type { LocalFile } from '../../src/services/fileStore';
import type { Services } from '../../src/services/Services';

export interface FakeServices extends Services {
  appState: FakeAppStateService;
  backgroundTask: FakeBackgroundTaskService;
  billing: FakeBillingService;
  homeWidgets: FakeHomeWidgetService;
  liveActivity: FakeLiveActivityService;
  network: FakeNetworkService;
  permissions: FakePermissionService;
  push: FakePushService;
  socket: FakeSocketService;
}

async function buildFile(name: string, mimeType: string): Promise<LocalFile> {
  return { id: createId(), uri: `file:///${name}`, name, mimeType, sizeBytes: 1_024 };
}

/** Builds in-memory services. A test observes a stateless one with `jest.spyOn`. */
export function createFakeServices(): FakeServices {
  const apiUrl = 'http://localhost/api/v1';
  const billing = new FakeBillingService();
  const permissions = new FakePermissionService();

  return {
    apiUrl,
    appearance: { applyTheme() {} },
    appState: new FakeAppStateService(),
    audioPlayer: { async play() {} },
    audioRecorder: createFakeAudioRecorder(() => buildFile('voice.m4a', 'audio/mp4')),
    backgroundTask: new FakeBackgroundTaskService(),
    BarcodeCamera: FakeBarcodeCamera,
    billing,
    crashReporter: { captureError() {} },
    createBillingService: () => billing,
    DateTimePicker: FakeDateTimePicker,
    documentPicker: { pickDocument: () => buildFile('workouts.csv', 'text/csv') },
    fileSharing: { async downloadAndShare() {}, deleteDownloads() {} },
    fileStore: { async deleteFile() {} },
    haptics: { play() {} },
    homeWidgets: new FakeHomeWidgetService(),
    identity: createFakeIdentityService(apiUrl),
    keepAwake: { activate: () => () => {} },
    liveActivity: new FakeLiveActivityService(),
    mediaPicker: {
      pickPhoto: () => buildFile('photo.jpg', 'image/jpeg'),
      pickVideo: () => buildFile('video.mp4', 'video/mp4'),
    },
    network: new FakeNetworkService(),
    async openSystemSettings() {},
    permissions,
    push: new FakePushService(permissions),
    socket: new FakeSocketService(),
    speechRecognizer: { transcribe: async () => null },
    speechSynthesizer: { async speak() {} },
    storage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(),
    uploader: createFetchUploader(
      async ({ name, mimeType }) => new Blob([name], { type: mimeType }),
    ),
    VideoPlayer: () => null,
  };
}
