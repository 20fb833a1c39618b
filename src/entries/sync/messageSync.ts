import { pushEntryWrites } from './entrySync';
import { messageQueuePaused, uploadProgressed } from './syncStatusSlice';
import { api, isApiFailure, uploadFile } from '../../api';
import type { AppThunk, RootState } from '../../store/hooks';
import { entriesReceived } from '../cache/entryCacheSlice';
import type { OutboxMessage } from '../outbox/outboxItems';
import {
  attachmentUploaded,
  messageCanceled,
  messageRejected,
  messageSent,
  selectOutboxMessages,
} from '../outbox/outboxSlice';

/** The controller of each message that is being delivered, by message ID. */
const abortControllers = new Map<string, AbortController>();

export function deleteAttachmentFiles(messages: OutboxMessage[]): AppThunk<Promise<unknown>> {
  const attachments = messages.flatMap((message) => message.attachments);
  return (_dispatch, _getState, { fileStore }) =>
    Promise.allSettled(attachments.map(({ file }) => fileStore.deleteFile(file)));
}

function uploadAttachments(message: OutboxMessage, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { id: messageId, attachments, uploadedFileIds } = message;
    for (const [index, { kind, file }] of attachments.entries()) {
      if (signal.aborted || uploadedFileIds.includes(file.id)) continue;
      const onProgress = (fraction: number) =>
        dispatch(
          uploadProgressed({ messageId, fraction: (index + fraction) / attachments.length }),
        );
      onProgress(0);
      const { error } = await dispatch(
        uploadFile('/uploads', { file, fields: { id: file.id, kind }, onProgress, signal }),
      );
      if (error) throw error;
      dispatch(attachmentUploaded({ messageId, fileId: file.id }));
    }
  };
}

function deliverMessage(message: OutboxMessage, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(uploadAttachments(message, signal));
    // The coach's reply must take account of what was logged before the message.
    await dispatch(pushEntryWrites());
    if (signal.aborted) return;

    const { id, text, createdAt, source, attachments } = message;
    const attachmentIds = attachments.map(({ file }) => file.id);
    const response = await dispatch(
      api.endpoints.sendMessage.initiate(
        { chatRequest: { id, text, createdAt, source, attachmentIds } },
        { track: false },
      ),
    ).unwrap();
    dispatch(entriesReceived(response.entries));
    dispatch(messageSent({ message, response }));
    await dispatch(deleteAttachmentFiles([message]));
  };
}

function selectNextMessage(state: RootState): OutboxMessage | undefined {
  return selectOutboxMessages(state).find((message) => !message.failure);
}

/** Sends the queued messages in order. A refused one is set aside; any other failure pauses all. */
export function sendQueuedMessages(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const message = selectNextMessage(getState());
    if (!message) return;
    const controller = new AbortController();
    abortControllers.set(message.id, controller);
    try {
      await dispatch(deliverMessage(message, controller.signal));
    } catch (error) {
      if (!isApiFailure(error)) throw error;
      if (!error.isRetryable) dispatch(messageRejected({ id: message.id, failure: error }));
      else if (!controller.signal.aborted) {
        dispatch(messageQueuePaused(error));
        throw error;
      }
    } finally {
      abortControllers.delete(message.id);
    }
    await dispatch(sendQueuedMessages());
  };
}

/** Removes a queued message, stops its upload and deletes its files. */
export function cancelMessage(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const messages = selectOutboxMessages(getState()).filter((message) => message.id === id);
    abortControllers.get(id)?.abort();
    dispatch(messageCanceled(id));
    await dispatch(deleteAttachmentFiles(messages));
  };
}
