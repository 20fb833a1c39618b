import type { LocalFile } from '../../src/services/fileStore';
import type { Uploader } from '../../src/services/uploader';

/** Uploads through `fetch`, which reports progress only at the end. */
export function createFetchUploader(readFile: (file: LocalFile) => Promise<Blob>): Uploader {
  return {
    async upload({ url, file, fields, headers, onProgress, signal }) {
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) => body.append(name, value));
      body.append('file', await readFile(file), file.name);
      const response = await fetch(url, { method: 'POST', headers, body, signal });
      onProgress?.(1);
      return { status: response.status, body: await response.text() };
    },
  };
}
