import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as Recognition } from 'expo-speech-recognition';

import { type LocalFile, resolveFile } from './fileStore';

export interface SpeechRecognizer {
  /** Transcribes `file` on the phone. Resolves to `null` when it cannot, or hears no speech. */
  transcribe(file: LocalFile): Promise<string | null>;
}

function getEnglishLanguageTag(): string {
  return getLocales().find(({ languageCode }) => languageCode === 'en')?.languageTag ?? 'en-US';
}

function recognizeFile(uri: string): Promise<string> {
  return new Promise((resolve) => {
    const segments: string[] = [];
    const subscriptions = [
      Recognition.addListener('result', ({ isFinal, results }) => {
        if (isFinal && results[0]) segments.push(results[0].transcript.trim());
      }),
      // `end` also follows an `error` event.
      Recognition.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        resolve(segments.join(' '));
      }),
    ];
    Recognition.start({
      lang: getEnglishLanguageTag(),
      requiresOnDeviceRecognition: true,
      audioSource: { uri },
    });
  });
}

export const speechRecognizer: SpeechRecognizer = {
  async transcribe(file) {
    if (!Recognition.supportsOnDeviceRecognition()) return null;
    const { granted } = await Recognition.requestPermissionsAsync();
    return granted ? (await recognizeFile(resolveFile(file).uri)) || null : null;
  },
};
