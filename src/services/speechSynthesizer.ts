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
      // Android calls no callback for text over its limit.
      Speech.speak(text.slice(0, Speech.maxSpeechInputLength), {
        language: 'en',
        // The app's own audio session is muted by the iPhone's silent switch.
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    }),
};
