import { runRequest } from './indexedDb';
import { createId } from '../../src/lib';
import type { FileSharing } from '../../src/services/fileSharing';
import type { FileStore, LocalFile } from '../../src/services/fileStore';

export async function fetchBlob(uri: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}.`);
  return response.blob();
}

export async function persistFile(
  sourceUri: string,
  mimeType: string,
  name = mimeType.replace('/', '.'),
): Promise<LocalFile> {
  const id = createId();
  const blob = await fetchBlob(sourceUri);
  await runRequest('files', (store) => store.put(blob, id));
  return { id, uri: URL.createObjectURL(blob), name, mimeType, sizeBytes: blob.size };
}

export function readFile({ id }: LocalFile): Promise<Blob> {
  return runRequest('files', (store) => store.get(id));
}

export const fileStore: FileStore = {
  deleteFile: ({ id }) => runRequest('files', (store) => store.delete(id)),
};

/** Saves the file as a browser download, in place of the share sheet. */
export const fileSharing: FileSharing = {
  async downloadAndShare({ url, headers, fileName }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await fetchBlob(url, headers));
    link.download = fileName;
    link.click();
  },
  deleteDownloads() {},
};
