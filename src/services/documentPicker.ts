import { getDocumentAsync } from 'expo-document-picker';

import type { LocalFile, persistFile } from './fileStore';

export interface DocumentPicker {
  /** Resolves to `null` when the user cancels. */
  pickDocument(): Promise<LocalFile | null>;
}

export function createDocumentPicker(persist: typeof persistFile): DocumentPicker {
  return {
    async pickDocument() {
      // File providers label CSV files inconsistently, so no type filter is applied.
      const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
      if (!asset) return null;
      return persist(asset.uri, asset.mimeType ?? 'application/octet-stream', asset.name);
    },
  };
}
