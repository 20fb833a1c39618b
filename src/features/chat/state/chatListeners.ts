import { removeDraftAttachment } from './chatThunks';
import { startReplyListeners } from './replyListeners';
import { speakReply } from './speakReply';
import { isCardUpdate, selectSpokenMessageId, speechStarted, speechStopped } from './threadSlice';
import { api, signOutRequested } from '../../../api';
import { entriesReceived, messageQueuePaused } from '../../../entries';
import type { AppStartListening } from '../../../store/hooks';
import { entryDraftSaved } from '../../logbook';
import { parseCardId } from '../cards/cardLocation';

export function startChatListeners(startListening: AppStartListening): void {
  startReplyListeners(startListening);

  startListening({
    actionCreator: messageQueuePaused,
    effect({ payload }, { dispatch }) {
      if (payload.kind === 'rateLimited') dispatch(api.util.invalidateTags(['usage']));
    },
  });

  startListening({
    actionCreator: signOutRequested,
    effect: (_action, { dispatch }) => dispatch(removeDraftAttachment()),
  });

  startListening({
    matcher: isCardUpdate,
    effect({ payload }, { dispatch }) {
      dispatch(entriesReceived(payload.entries));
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
