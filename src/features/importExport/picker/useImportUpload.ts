import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { getErrorMessage, type ImportJob, uploadFile } from '../../../api';
import { t } from '../../../i18n';
import type { LocalFile } from '../../../services/fileStore';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';

export const MAX_FILE_MB = 50;
const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;

type UploadState =
  | { status: 'idle' }
  | { status: 'uploading'; fileName: string; progress: number }
  | { status: 'failed'; title: string; message: string };

export interface ImportUpload {
  state: UploadState;
  chooseFile: () => Promise<void>;
  cancelUpload: () => void;
}

/** Picks a file, uploads it and opens its preview. Leaving the screen cancels the upload. */
export function useImportUpload(): ImportUpload {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { documentPicker, fileStore } = useServices();
  const [state, setState] = useState<UploadState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function sendFile(file: LocalFile): Promise<UploadState> {
    const title = t('importExport.picker.failed', { fileName: file.name });
    if (file.sizeBytes > MAX_FILE_BYTES) {
      const message = t('importExport.picker.tooLarge', { maxMb: MAX_FILE_MB });
      return { status: 'failed', title, message };
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (progress: number) =>
      setState({ status: 'uploading', fileName: file.name, progress });

    onProgress(0);
    const { data, error } = await dispatch(
      uploadFile<ImportJob>('/imports', { file, fields: {}, onProgress, signal }),
    );
    if (signal.aborted) return { status: 'idle' };
    if (error) return { status: 'failed', title, message: getErrorMessage(error) };
    navigation.navigate('ImportJob', { importId: data.id });
    return { status: 'idle' };
  }

  function showPickerError(error: unknown): void {
    const title = t('importExport.picker.pickFailed');
    setState({ status: 'failed', title, message: getErrorMessage(error) });
  }

  async function chooseFile(): Promise<void> {
    const file = await documentPicker.pickDocument().catch(showPickerError);
    if (!file) return;
    setState(await sendFile(file));
    await fileStore.deleteFile(file);
  }

  return { state, chooseFile, cancelUpload: () => controllerRef.current?.abort() };
}
