import type { SystemAppearance } from './appearance';
import type { AppStateService } from './appState';
import type { AudioPlayer } from './audioPlayer';
import type { AudioRecorder } from './audioRecorder';
import type { BarcodeCameraComponent } from './BarcodeCamera';
import type { BillingService } from './billing';
import type { CrashReporter } from './crashReporter';
import type { DateTimePickerComponent } from './DateTimePicker';
import type { DocumentPicker } from './documentPicker';
import type { FileSharing } from './fileSharing';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type { IdentityService } from './identity';
import type { KeepAwake } from './keepAwake';
import type { LiveActivityService } from './liveActivity';
import type { MediaPicker } from './mediaPicker';
import type { NetworkService } from './network';
import type { PermissionService } from './permissions';
import type { PushService } from './push';
import type { SpeechRecognizer } from './speechRecognizer';
import type { SpeechSynthesizer } from './speechSynthesizer';
import type { KeyValueStorage } from './storage';
import type { TokenStorage } from './tokenStorage';
import type { Uploader } from './uploader';
import type { VideoPlayerComponent } from './VideoPlayer';
import type { AppDispatch } from '../store/hooks';

/** Every device capability that the app uses. An entry point passes one instance to `createApp`. */
export interface Services {
  /** Base URL of the API, including `/api/v1` and without a trailing slash. */
  apiUrl: string;
  appearance: SystemAppearance;
  appState: AppStateService;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  BarcodeCamera: BarcodeCameraComponent;
  crashReporter: CrashReporter;
  createBillingService: (dispatch: AppDispatch) => BillingService;
  DateTimePicker: DateTimePickerComponent;
  documentPicker: DocumentPicker;
  fileSharing: FileSharing;
  fileStore: FileStore;
  haptics: Haptics;
  identity: IdentityService;
  keepAwake: KeepAwake;
  liveActivity: LiveActivityService;
  mediaPicker: MediaPicker;
  network: NetworkService;
  openSystemSettings: () => Promise<void>;
  permissions: PermissionService;
  push: PushService;
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  uploader: Uploader;
  VideoPlayer: VideoPlayerComponent;
}
