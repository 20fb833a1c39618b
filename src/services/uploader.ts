import { UploadType } from 'expo-file-system';

import { type LocalFile, resolveFile } from './fileStore';
import { runWithIdleTimeout } from './idleTimeout';

export interface UploadRequest {
  url: string;
  /** Sent as the multipart field `file`. */
  file: LocalFile;
  fields: Record<string, string>;
  headers: Record<string, string>;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface Uploader {
  /** Resolves for any HTTP status. Rejects on a network error, an abort or 15 s without progress. */
  upload(request: UploadRequest): Promise<UploadResponse>;
}

export const uploader: Uploader = {
  upload: ({ url, file, fields, headers, onProgress, signal: cancelSignal }) =>
    runWithIdleTimeout(
      (signal, resetTimeout) =>
        resolveFile(file).upload(url, {
          uploadType: UploadType.MULTIPART,
          fieldName: 'file',
          mimeType: file.mimeType,
          parameters: fields,
          headers,
          signal,
          onProgress({ bytesSent, totalBytes }) {
            resetTimeout();
            if (totalBytes > 0) onProgress?.(bytesSent / totalBytes);
          },
        }),
      cancelSignal,
    ),
};
