import {
  attachmentRemoved,
  draftSubmitted,
  selectDraftAttachment,
  selectDraftText,
} from './composerSlice';
import { selectMessages } from './threadSlice';
import { api } from '../../../api';
import { queueMessage } from '../../../entries';
import type { AppThunk } from '../../../store/hooks';

export function submitDraft(): AppThunk {
  return (dispatch, getState) => {
    const text = selectDraftText(getState()).trim();
    const attachment = selectDraftAttachment(getState());
    if (!text && !attachment) return;
    void dispatch(queueMessage({ text, attachments: attachment ? [attachment] : [] }));
    dispatch(draftSubmitted());
  };
}

export function removeDraftAttachment(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fileStore }) => {
    const attachment = selectDraftAttachment(getState());
    dispatch(attachmentRemoved());
    if (attachment) await fileStore.deleteFile(attachment.file);
  };
}

/** Asks again for the reply to a delivered message. Rejects when the request fails. */
export function resendMessage(messageId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const message = selectMessages(getState()).find(({ id }) => id === messageId);
    if (!message) return;
    const { id, text, createdAt, attachments } = message;
    const chatRequest = { id, text, createdAt, attachmentIds: attachments.map(({ id }) => id) };
    await dispatch(api.endpoints.sendMessage.initiate({ chatRequest }, { track: false })).unwrap();
  };
}
