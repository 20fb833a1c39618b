import { File, Paths } from 'expo-file-system';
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
}

export const fileSharing: FileSharing = {
  async downloadAndShare({ url, headers, fileName, mimeType }) {
    const file = await runWithIdleTimeout((signal, resetTimeout) =>
      File.downloadFileAsync(url, new File(Paths.cache, fileName), {
        headers,
        idempotent: true,
        onProgress: resetTimeout,
        signal,
      }),
    );
    await shareAsync(file.uri, { mimeType });
  },
};
