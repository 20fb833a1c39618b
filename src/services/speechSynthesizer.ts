import * as Speech from 'expo-speech';

export interface SpeechSynthesizer {
  /** Reads `text` in the phone's voice. Resolves when it ends or `signal` aborts. */
  speak(text: string, signal: AbortSignal): Promise<void>;
}

export const speechSynthesizer: SpeechSynthesizer = {
  speak: (text, signal) =>
    new Promise((resolve, reject) => {
      if (signal.aborted) return resolve();
      signal.addEventListener('abort', () => void Speech.stop().then(resolve));
      Speech.speak(text, { language: 'en', onDone: () => resolve(), onError: reject });
    }),
};
