import { selectMessages, speechStarted } from './threadSlice';
import {
  api,
  type ChatTurn,
  getErrorCode,
  selectAccountId,
  selectIsForeground,
  UNCACHED,
} from '../../../api';
import { entriesReceived, messageSent } from '../../../entries';
import type { AppStartListening, AppThunk, RootState } from '../../../store/hooks';

const POLL_INTERVAL_MS = 1_200;
const RECORDS_TIMEOUT_MS = 3_000;

/** The tags of what a message can change, apart from entries. */
const CHAT_WRITABLE_TAGS = [
  'dashboards',
  'facts',
  'goals',
  'reminders',
  'usage',
  'workoutPlans',
  'workoutSessions',
] as const;

const { getChatTurn, getUsage, listPersonalRecords } = api.endpoints;

function handleReply({ status, message, reply, entries }: ChatTurn): AppThunk {
  return (dispatch, getState, { haptics }) => {
    const canSpeak = getUsage.select()(getState()).data?.entitlements.voiceReplies;
    dispatch(api.util.invalidateTags([...CHAT_WRITABLE_TAGS]));
    if (status !== 'done' || !selectIsForeground(getState())) return;
    if (entries.length > 0) haptics.play('saved');
    if (canSpeak && message.source === 'voice') dispatch(speechStarted(reply));
  };
}

function pollReply(
  messageId: string,
  delay: (timeoutMs: number) => Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const accountId = selectAccountId(getState());
    while (selectAccountId(getState()) === accountId) {
      await delay(POLL_INTERVAL_MS);
      const { data: turn, error } = await dispatch(getChatTurn.initiate({ messageId }, UNCACHED));
      if (getErrorCode(error) === 'not_found') return;
      if (turn && !error && turn.status !== 'pending') {
        dispatch(entriesReceived(turn.entries));
        return dispatch(handleReply(turn));
      }
    }
  };
}

/** Returns the IDs of the user's messages whose reply is pending. */
function selectUnansweredIds(state: RootState): string[] {
  return selectMessages(state).flatMap(({ status, inReplyTo }) =>
    status === 'pending' && inReplyTo ? inReplyTo : [],
  );
}

export function startReplyListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: messageSent,
    async effect({ payload: { response } }, { dispatch, extra, take }) {
      dispatch(handleReply(response));
      if (response.entries.every(({ kind }) => kind !== 'workout')) return;
      const [action] = (await take(listPersonalRecords.matchFulfilled, RECORDS_TIMEOUT_MS)) ?? [];
      if (
        action?.payload.results.some(({ entryId }) => response.reply.entryIds.includes(entryId))
      ) {
        extra.haptics.play('personalRecord');
      }
    },
  });

  startListening({
    predicate: (_action, state, previous) => selectMessages(state) !== selectMessages(previous),
    async effect(_action, { delay, dispatch, getOriginalState, getState }) {
      const polledIds = selectUnansweredIds(getOriginalState());
      const newIds = selectUnansweredIds(getState()).filter((id) => !polledIds.includes(id));
      await Promise.all(newIds.map((id) => dispatch(pollReply(id, delay))));
    },
  });
}
