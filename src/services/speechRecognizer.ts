import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as Recognition } from 'expo-speech-recognition';

import { type LocalFile, resolveFile } from './fileStore';

export interface SpeechRecognizer {
  /** Transcribes `file` on the phone. Resolves to `null` when it cannot, or hears no speech. */
  transcribe(file: LocalFile): Promise<string | null>;
}

/** A phone's locale, such as `en-DE`, need not have a model. Android 12 and earlier list none. */
async function findEnglishLocale(): Promise<string | undefined> {
  const { installedLocales } = await Recognition.getSupportedLocales({});
  const preferredTags = getLocales().map(({ languageTag }) => languageTag);
  return [...preferredTags, 'en-US', ...installedLocales].find(
    (tag) => tag.startsWith('en-') && installedLocales.includes(tag),
  );
}

function recognizeFile(uri: string, lang: string): Promise<string> {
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
      lang,
      requiresOnDeviceRecognition: true,
      audioSource: { uri },
    });
  });
}

export const speechRecognizer: SpeechRecognizer = {
  async transcribe(file) {
    if (!Recognition.supportsOnDeviceRecognition()) return null;
    // On-device recognition needs only the microphone permission, which recording has obtained.
    const locale = await findEnglishLocale();
    return locale ? (await recognizeFile(resolveFile(file).uri, locale)) || null : null;
  },
};
