import { useState } from 'react';

import type { RequestConsent } from './useLlmConsent';
import { useToast } from '../../../components';
import { queueMessage } from '../../../entries';
import { t, type TranslationKey } from '../../../i18n';
import type { Recording } from '../../../services/audioRecorder';
import { useServices } from '../../../services/ServicesContext';
import { type AppThunk, useAppDispatch } from '../../../store/hooks';
import { speechStopped } from '../state/threadSlice';

type VoiceNoteState =
  | { status: 'idle' | 'starting' | 'transcribing' }
  | { status: 'recording'; recording: Recording; isTranscribedByServer: boolean };

export interface VoiceNote {
  state: VoiceNoteState;
  startRecording: () => Promise<void>;
  cancelRecording: () => Promise<void>;
  sendRecording: () => Promise<void>;
}

/** Queues the recording, or its on-device transcript. Resolves to false when there is none. */
function queueRecording(
  recording: Recording,
  isTranscribedByServer: boolean,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { fileStore, speechRecognizer }) => {
    const file = await recording.stop();
    if (isTranscribedByServer) {
      const attachments = [{ kind: 'audio' as const, file }];
      await dispatch(queueMessage({ text: '', source: 'voice', attachments }));
      return true;
    }
    const text = await speechRecognizer.transcribe(file).finally(() => fileStore.deleteFile(file));
    if (text) await dispatch(queueMessage({ text, source: 'voice' }));
    return Boolean(text);
  };
}

export function useVoiceNote(requestConsent: RequestConsent): VoiceNote {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { audioRecorder, haptics, permissions } = useServices();
  const [state, setState] = useState<VoiceNoteState>({ status: 'idle' });

  function reportFailure(key: TranslationKey): void {
    showToast({ message: t(key), tone: 'danger' });
    setState({ status: 'idle' });
  }

  async function openMicrophone(): Promise<VoiceNoteState> {
    if ((await permissions.request('microphone')) !== 'granted') return { status: 'idle' };
    const isTranscribedByServer = await requestConsent('transcription');
    dispatch(speechStopped());
    haptics.play('selection');
    return { status: 'recording', recording: await audioRecorder.start(), isTranscribedByServer };
  }

  async function startRecording(): Promise<void> {
    if (state.status !== 'idle') return;
    setState({ status: 'starting' });
    await openMicrophone().then(setState, () => reportFailure('chat.voice.recordError'));
  }

  async function cancelRecording(): Promise<void> {
    if (state.status !== 'recording') return;
    setState({ status: 'idle' });
    await state.recording.cancel();
  }

  async function sendRecording(): Promise<void> {
    if (state.status !== 'recording') return;
    setState({ status: 'transcribing' });
    const queueing = dispatch(queueRecording(state.recording, state.isTranscribedByServer));
    if (await queueing.catch(() => false)) setState({ status: 'idle' });
    else reportFailure('chat.voice.transcriptionError');
  }

  return { state, startRecording, cancelRecording, sendRecording };
}
