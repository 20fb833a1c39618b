import { createSelector } from '@reduxjs/toolkit';

import type { Message } from '../../../api';
import { type QueuedMessage, selectQueuedMessages } from '../../../entries';
import { getMessageKey, selectMessages } from '../state/threadSlice';

export type ThreadItem =
  | { key: string; type: 'queued'; message: QueuedMessage }
  | { key: string; type: 'user' | 'coach'; message: Message };

/** Queued and delivered messages, newest first. */
export const selectThreadItems = createSelector(
  [selectQueuedMessages, selectMessages],
  (queuedMessages, messages): ThreadItem[] => {
    // A message whose response was lost is both in the outbox and on the server.
    const undelivered = queuedMessages.filter(({ id }) => messages.every((sent) => sent.id !== id));
    return [
      ...undelivered
        .reverse()
        .map((message) => ({ key: message.id, type: 'queued' as const, message })),
      ...messages.map((message) => ({ key: getMessageKey(message), type: message.role, message })),
    ];
  },
);
