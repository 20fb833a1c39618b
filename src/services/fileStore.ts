import { Directory, File, Paths } from 'expo-file-system';

import { createId } from '../lib';

/** A file that survives a restart until `FileStore.deleteFile` is called. Serializable. */
export interface LocalFile {
  id: string;
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface FileStore {
  deleteFile(file: LocalFile): Promise<void>;
}

function getDirectory(fileId: string): Directory {
  return new Directory(Paths.document, 'pending-uploads', fileId);
}

/** Locates `file` by ID, because an iOS app update changes the container path in its `uri`. */
export function resolveFile({ id, name }: LocalFile): File {
  return new File(getDirectory(id), name);
}

/** Moves the file at `cacheUri` out of the cache, which the system can clear at any time. */
export async function persistFile(
  cacheUri: string,
  mimeType: string,
  name?: string,
): Promise<LocalFile> {
  const id = createId();
  const directory = getDirectory(id);
  directory.create({ intermediates: true });
  const file = new File(cacheUri);
  await file.move(new File(directory, name ?? file.name));
  return { id, uri: file.uri, name: file.name, mimeType, sizeBytes: file.size };
}

export const fileStore: FileStore = {
  async deleteFile({ id }) {
    const directory = getDirectory(id);
    if (directory.exists) directory.delete();
  },
};
