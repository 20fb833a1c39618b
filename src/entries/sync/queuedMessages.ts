import { createSelector } from '@reduxjs/toolkit';

import { type ApiFailure, selectIsOnline } from '../../api';
import type { RootState } from '../../store/hooks';
import type { OutboxMessage } from '../outbox/outboxItems';
import { selectOutboxMessages } from '../outbox/outboxSlice';

export interface QueuedMessage extends OutboxMessage {
  /** `offline` and `limited` messages are retried automatically; a `failed` one is not. */
  status: 'sending' | 'offline' | 'limited' | 'failed';
  /** From 0 to 1, while an attachment is uploading. */
  uploadProgress: number | null;
}

function getQueueStatus(isOnline: boolean, failure: ApiFailure | null): QueuedMessage['status'] {
  // `rate_limited` passes within a minute. The other codes are daily quotas.
  if (failure?.kind === 'rateLimited' && failure.body?.code !== 'rate_limited') return 'limited';
  return isOnline && !failure ? 'sending' : 'offline';
}

/** The undelivered messages, oldest first. `failure` explains a `limited` or `failed` status. */
export const selectQueuedMessages = createSelector(
  [selectOutboxMessages, selectIsOnline, (state: RootState) => state.syncStatus],
  (messages, isOnline, { messageQueueFailure, upload }) =>
    messages.map((message): QueuedMessage => {
      if (message.failure) return { ...message, status: 'failed', uploadProgress: null };
      if (message.id === upload?.messageId) {
        return { ...message, status: 'sending', uploadProgress: upload.fraction };
      }
      return {
        ...message,
        status: getQueueStatus(isOnline, messageQueueFailure),
        failure: messageQueueFailure ?? undefined,
        uploadProgress: null,
      };
    }),
);
