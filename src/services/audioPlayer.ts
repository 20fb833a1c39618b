import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

export interface AudioSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface AudioPlayer {
  /** Resolves when playback ends or `signal` aborts. Rejects when `source` cannot be played. */
  play(source: AudioSource, signal: AbortSignal): Promise<void>;
}

export const audioPlayer: AudioPlayer = {
  async play(source, signal) {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    if (signal.aborted) return;
    const player = createAudioPlayer(source);
    try {
      await new Promise<void>((resolve, reject) => {
        signal.addEventListener('abort', () => resolve());
        player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
          if (error) reject(new Error(error));
          if (didJustFinish) resolve();
        });
        player.play();
      });
    } finally {
      player.pause();
      player.remove();
      // `remove` leaves the native player and its decoder allocated until garbage collection.
      player.release();
    }
  },
};
