import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { runWithIdleTimeout } from './idleTimeout';

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export interface FileSharing {
  /** Streams `url` to a file, then opens the share sheet. Rejects unless the status is 2xx. */
  downloadAndShare(request: DownloadRequest): Promise<void>;
  /** A download outlives its share sheet, because the receiving app can still be reading it. */
  deleteDownloads(): void;
}

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

export const fileSharing: FileSharing = {
  async downloadAndShare({ url, headers, fileName, mimeType }) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    const file = await runWithIdleTimeout((signal, resetTimeout) =>
      File.downloadFileAsync(url, new File(directory, fileName), {
        headers,
        idempotent: true,
        onProgress: resetTimeout,
        signal,
      }),
    );
    await shareAsync(file.uri, { mimeType });
  },

  deleteDownloads() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  },
};
