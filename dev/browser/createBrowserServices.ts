import { audioPlayer, createSilentRecording } from './audio';
import { createBillingService } from '../../src/services/billing';
import { createDocumentPicker } from '../../src/services/documentPicker';
import { createMediaPicker } from '../../src/services/mediaPicker';
import type { Services } from '../../src/services/Services';
import { socket } from '../../src/services/socket';
import { speechSynthesizer } from '../../src/services/speechSynthesizer';
import { buildApiUrl } from '../apiUrl';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserVideoPlayer } from './BrowserVideoPlayer';
import { fileSharing, fileStore, persistFile, readFile } from './files';
import { indexedDbStorage } from './indexedDb';
import { openPopup } from './openPopup';
import { tokenStorage } from './tokenStorage';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createFakeAudioRecorder } from '../fakes/fakeAudioRecorder';
import { createFakeIdentityService } from '../fakes/fakeIdentityService';
import { createFetchUploader } from '../fakes/fetchUploader';

/** Builds the fakes, backed by the browser wherever it has an equivalent capability. */
export function createBrowserServices(): Services &
  Pick<FakeServices, 'appState' | 'network' | 'push'> {
  const apiUrl = buildApiUrl(location.hostname, localStorage.getItem('chalkline.dev.apiPort'));

  return {
    ...createFakeServices(),
    apiUrl,
    audioPlayer,
    audioRecorder: createFakeAudioRecorder(createSilentRecording),
    crashReporter: { captureError: (error, source) => console.warn(`[${source}]`, error) },
    createBillingService: (dispatch) => createBillingService(dispatch, openPopup),
    DateTimePicker: BrowserDateTimePicker,
    documentPicker: createDocumentPicker(persistFile),
    fileSharing,
    fileStore,
    identity: createFakeIdentityService(apiUrl),
    mediaPicker: createMediaPicker(persistFile),
    socket,
    speechSynthesizer,
    storage: indexedDbStorage,
    tokenStorage,
    uploader: createFetchUploader(readFile),
    VideoPlayer: BrowserVideoPlayer,
  };
}
