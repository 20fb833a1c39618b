import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { api, type ChatTurn, type Message, type MessagePage, sessionStarted } from '../../../api';
import { messageSent } from '../../../entries';
import { uniqueBy } from '../../../lib';

const RESTORED_MESSAGE_COUNT = 60;

interface ThreadState {
  /** Delivered messages, newest first. */
  messages: Message[];
  hasEarlierMessages: boolean;
  isLoaded: boolean;
  spokenMessageId: string | null;
}

const { confirmCard, discardCard, getChatTurn, listMessages, undoCard } = api.endpoints;

export const isCardUpdate = isAnyOf(
  confirmCard.matchFulfilled,
  discardCard.matchFulfilled,
  undoCard.matchFulfilled,
);

/** A retried message gets a new reply, which replaces the failed one. */
export function getMessageKey({ id, inReplyTo }: Pick<Message, 'id' | 'inReplyTo'>): string {
  return inReplyTo ? `reply:${inReplyTo}` : id;
}

function upsertMessages(state: ThreadState, messages: Message[]): void {
  state.messages = uniqueBy([...messages, ...state.messages], getMessageKey).sort(
    (first, second) => second.sequence - first.sequence,
  );
}

function upsertTurn(state: ThreadState, { message, reply }: ChatTurn): void {
  upsertMessages(state, [reply, message]);
}

function upsertLatestPage(state: ThreadState, { results, next }: MessagePage): void {
  const isContiguous = next !== null && state.messages.some(({ id }) => id === results.at(-1)?.id);
  if (!isContiguous) {
    // A reply can arrive while the page is loading, so later messages are kept.
    const latestSequence = results[0]?.sequence ?? 0;
    state.messages = state.messages.filter(({ sequence }) => sequence > latestSequence);
    state.hasEarlierMessages = next !== null;
  }
  state.isLoaded = true;
  upsertMessages(state, results);
}

export const threadSlice = createSlice({
  name: 'thread',
  initialState: (): ThreadState => ({
    messages: [],
    hasEarlierMessages: false,
    isLoaded: false,
    spokenMessageId: null,
  }),
  reducers: {
    speechStarted(state, { payload }: PayloadAction<Message>) {
      state.spokenMessageId = payload.id;
    },
    speechStopped(state) {
      state.spokenMessageId = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state) => {
        state.hasEarlierMessages ||= state.messages.length > RESTORED_MESSAGE_COUNT;
        state.messages.splice(RESTORED_MESSAGE_COUNT);
        state.spokenMessageId = null;
      })
      .addCase(messageSent, (state, { payload }) => upsertTurn(state, payload.response))
      .addMatcher(getChatTurn.matchFulfilled, (state, { payload }) => upsertTurn(state, payload))
      .addMatcher(listMessages.matchFulfilled, (state, { payload, meta }) => {
        const { before } = meta.arg.originalArgs;
        if (before === undefined) upsertLatestPage(state, payload);
        else if (before === state.messages.at(-1)?.sequence) {
          upsertMessages(state, payload.results);
          state.hasEarlierMessages = payload.next !== null;
        }
      })
      .addMatcher(isCardUpdate, (state, { payload }) => upsertMessages(state, [payload.message])),
  selectors: {
    selectHasEarlierMessages: (state) => state.hasEarlierMessages,
    selectIsThreadLoaded: (state) => state.isLoaded,
    selectMessages: (state) => state.messages,
    selectSpokenMessageId: (state) => state.spokenMessageId,
  },
});

export const { speechStarted, speechStopped } = threadSlice.actions;
export const {
  selectHasEarlierMessages,
  selectIsThreadLoaded,
  selectMessages,
  selectSpokenMessageId,
} = threadSlice.selectors;
