import { audioPlayer, createSilentRecording } from './audio';
import { createDocumentPicker } from '../../src/services/documentPicker';
import { createMediaPicker } from '../../src/services/mediaPicker';
import { speechSynthesizer } from '../../src/services/speechSynthesizer';
import { buildApiUrl } from '../apiUrl';
import { BrowserVideoPlayer } from './BrowserVideoPlayer';
import { fileSharing, fileStore, persistFile, readFile } from './files';
import { indexedDbStorage } from './indexedDb';
import { tokenStorage } from './tokenStorage';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createFakeAudioRecorder } from '../fakes/fakeAudioRecorder';
import type { FakeNetworkService } from '../fakes/FakeNetworkService';
import { createFetchUploader } from '../fakes/fetchUploader';

/** Makes `network` follow the browser's status, and HTTP requests fail while it is offline. */
function connectNetwork(network: FakeNetworkService): void {
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));

  const browserFetch = window.fetch.bind(window);
  window.fetch = (input, init) => {
    const url = input instanceof Request ? input.url : String(input);
    const isBlocked = !network.isOnline.get() && url.startsWith('http');
    return isBlocked ? Promise.reject(new TypeError('Failed to fetch')) : browserFetch(input, init);
  };
}

/** Builds the fakes, backed by the browser wherever it has an equivalent capability. */
export function createBrowserServices(): FakeServices {
  const fakes = createFakeServices();
  connectNetwork(fakes.network);
  document.addEventListener('visibilitychange', () =>
    fakes.appState.setForeground(!document.hidden),
  );

  return {
    ...fakes,
    apiUrl: buildApiUrl(location.hostname, localStorage.getItem('chalkline.dev.apiPort')),
    audioPlayer,
    audioRecorder: createFakeAudioRecorder(createSilentRecording),
    crashReporter: { captureError: (error, source) => console.warn(`[${source}]`, error) },
    documentPicker: createDocumentPicker(persistFile),
    fileSharing,
    fileStore,
    mediaPicker: createMediaPicker(persistFile),
    speechSynthesizer,
    storage: indexedDbStorage,
    tokenStorage,
    uploader: createFetchUploader(readFile),
    VideoPlayer: BrowserVideoPlayer,
  };
}
