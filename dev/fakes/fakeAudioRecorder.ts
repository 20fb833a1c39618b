import type { AudioRecorder } from '../../src/services/audioRecorder';
import type { LocalFile } from '../../src/services/fileStore';

/** Reports a level that varies like speech, and yields the result of `createFile`. */
export function createFakeAudioRecorder(createFile: () => Promise<LocalFile>): AudioRecorder {
  return {
    start: async () => ({
      getLevel: () =>
        0.15 + 0.8 * Math.abs(Math.sin(Date.now() / 130) * Math.sin(Date.now() / 470)),
      stop: createFile,
      cancel: async () => {},
    }),
  };
}
