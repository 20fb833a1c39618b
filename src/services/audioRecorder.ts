import {
  AudioModule,
  type AudioRecorder as NativeRecorder,
  type RecordingOptions,
  RecordingPresets,
  setAudioModeAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';

import { type LocalFile, persistFile } from './fileStore';

export interface Recording {
  /** The current input level, from 0 (silence) to 1. */
  getLevel(): number;
  stop(): Promise<LocalFile>;
  cancel(): Promise<void>;
}

export interface AudioRecorder {
  /** Needs the microphone permission. */
  start(): Promise<Recording>;
}

const SILENCE_DB = -60;

// Android's speech recognizer reads 16 kHz mono audio.
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
};

async function releaseRecorder(recorder: NativeRecorder): Promise<void> {
  recorder.release();
  await setAudioModeAsync({ allowsRecording: false });
}

async function stopRecorder(recorder: NativeRecorder): Promise<string | null> {
  try {
    await recorder.stop();
    return recorder.uri;
  } finally {
    await releaseRecorder(recorder);
  }
}

export const audioRecorder: AudioRecorder = {
  async start() {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    // The constructor takes flattened options, as `useAudioRecorder` passes them.
    const recorder = new AudioModule.AudioRecorder({
      ...RECORDING_OPTIONS,
      ...(process.env.EXPO_OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android),
    });
    try {
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      // The microphone is unavailable, for example during a call.
      await releaseRecorder(recorder);
      throw error;
    }

    return {
      getLevel() {
        const levelDb = recorder.getStatus().metering ?? SILENCE_DB;
        return Math.min(1, Math.max(0, 1 - levelDb / SILENCE_DB));
      },
      async stop() {
        const uri = await stopRecorder(recorder);
        if (!uri) throw new Error('AudioRecorder.uri is null after stop().');
        return persistFile(uri, 'audio/mp4');
      },
      async cancel() {
        const uri = await stopRecorder(recorder);
        if (uri) new File(uri).delete();
      },
    };
  },
};
