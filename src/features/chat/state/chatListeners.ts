import { speakReply } from './speakReply';
import { selectSpokenMessageId, speechStarted, speechStopped } from './threadSlice';
import { api, type ChatTurn, selectIsForeground } from '../../../api';
import { entriesReceived, messageQueuePaused, messageSent } from '../../../entries';
import type { AppStartListening, AppThunk } from '../../../store/hooks';
import { entryDraftSaved } from '../../logbook';
import { parseCardId } from '../cards/cardLocation';

/** The tags of what a message can change, apart from entries. */
const CHAT_WRITABLE_TAGS = ['dashboards', 'facts', 'goals', 'usage', 'workoutPlans'] as const;

function handleReply({ status, message, reply, entries }: ChatTurn): AppThunk {
  return (dispatch, getState, { haptics }) => {
    dispatch(api.util.invalidateTags([...CHAT_WRITABLE_TAGS]));
    if (status !== 'done' || !selectIsForeground(getState())) return;
    if (entries.length > 0) haptics.play('saved');
    const usage = api.endpoints.getUsage.select()(getState()).data;
    if (message.source === 'voice' && usage?.entitlements.voiceReplies) {
      dispatch(speechStarted(reply));
    }
  };
}

export function startChatListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: messageSent,
    effect: ({ payload }, { dispatch }) => dispatch(handleReply(payload.response)),
  });

  startListening({
    matcher: api.endpoints.getChatTurn.matchFulfilled,
    effect({ payload }, { dispatch }) {
      if (payload.status === 'pending') return;
      dispatch(entriesReceived(payload.entries));
      dispatch(handleReply(payload));
    },
  });

  startListening({
    actionCreator: messageQueuePaused,
    effect({ payload }, { dispatch }) {
      if (payload.kind === 'rateLimited') dispatch(api.util.invalidateTags(['usage']));
    },
  });

  // Closes the question, so that a later "yes" cannot replace the edited entry.
  startListening({
    actionCreator: entryDraftSaved,
    async effect({ payload }, { dispatch }) {
      const location = parseCardId(payload.cardId);
      await dispatch(api.endpoints.discardCard.initiate(location, { track: false }));
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectSpokenMessageId(state) !== selectSpokenMessageId(previousState),
    async effect(action, { cancelActiveListeners, delay, dispatch, signal }) {
      cancelActiveListeners();
      if (!speechStarted.match(action)) return;
      try {
        await dispatch(speakReply(action.payload, { delay, signal }));
      } finally {
        if (!signal.aborted) dispatch(speechStopped());
      }
    },
  });
}
