import { fetchBlob, persistFile } from './files';
import type { AudioPlayer } from '../../src/services/audioPlayer';
import type { LocalFile } from '../../src/services/fileStore';

const SAMPLE_RATE_HZ = 16_000;

/** Stores one second of silence as a 16-bit mono WAV file. */
export function createSilentRecording(): Promise<LocalFile> {
  const samples = new Int16Array(SAMPLE_RATE_HZ);
  const riffHeader = ['RIFF', Uint32Array.of(36 + samples.byteLength), 'WAVE'];
  const formatChunk = [
    'fmt ',
    Uint32Array.of(16),
    Uint16Array.of(1, 1),
    Uint32Array.of(SAMPLE_RATE_HZ, SAMPLE_RATE_HZ * 2),
    Uint16Array.of(2, 16),
  ];
  const dataChunk = ['data', Uint32Array.of(samples.byteLength), samples];
  const blob = new Blob([...riffHeader, ...formatChunk, ...dataChunk], { type: 'audio/wav' });
  return persistFile(URL.createObjectURL(blob), blob.type);
}

export const audioPlayer: AudioPlayer = {
  async play({ uri, headers }, signal) {
    const audio = new Audio(URL.createObjectURL(await fetchBlob(uri, headers)));
    if (signal.aborted) return;
    signal.addEventListener('abort', () => audio.pause());
    await audio.play();
    await new Promise((resolve) => audio.addEventListener('pause', resolve));
  },
};
