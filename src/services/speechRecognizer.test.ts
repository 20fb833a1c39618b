import { ExpoSpeechRecognitionModule as Recognition } from 'expo-speech-recognition';

import { speechRecognizer } from './speechRecognizer';

jest.mock('./fileStore', () => ({ resolveFile: (file) => file }));
jest.mock('expo-speech-recognition', () => {
  const listeners = {};
  return {
    ExpoSpeechRecognitionModule: {
      addListener(name, listener) {
        listeners[name] = listener;
        return { remove() {} };
      },
      getSupportedLocales: jest.fn(),
      start: jest.fn(() => listeners.end()),
      supportsOnDeviceRecognition: () => true,
    },
  };
});

test.each([
  [['en-US', 'en-GB'], 'en-GB'],
  [['en-AU', 'en-US'], 'en-US'],
  [['de-DE', 'en-IN'], 'en-IN'],
  [['de-DE'], undefined],
])('an en-GB phone with models for %p recognizes in %p', async (installedLocales, expected) => {
  jest.mocked(Recognition.start).mockClear();
  jest.mocked(Recognition.getSupportedLocales).mockResolvedValue({ installedLocales });

  await speechRecognizer.transcribe({ uri: 'file:///voice.m4a' });

  expect(jest.mocked(Recognition.start).mock.lastCall?.[0].lang).toBe(expected);
});
