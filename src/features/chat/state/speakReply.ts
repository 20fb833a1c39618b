import { api, type Message, UNCACHED } from '../../../api';
import type { AppThunk } from '../../../store/hooks';
import { getAttachmentSource } from '../media/attachmentSource';
import { splitByEmphasis } from '../thread/emphasis';

const POLL_INTERVAL_MS = 600;
const MAX_POLL_COUNT = 12;

interface Cancellation {
  signal: AbortSignal;
  /** Rejects when `signal` aborts. */
  delay: (timeoutMs: number) => Promise<void>;
}

function playServerSpeech(
  messageId: string,
  { delay, signal }: Cancellation,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const { getSpeech, requestSpeech } = api.endpoints;
    await dispatch(requestSpeech.initiate({ messageId }, { track: false })).unwrap();
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
      await delay(POLL_INTERVAL_MS);
      const { attachmentId } = await dispatch(getSpeech.initiate({ messageId }, UNCACHED)).unwrap();
      if (attachmentId) {
        return services.audioPlayer.play(await getAttachmentSource(services, attachmentId), signal);
      }
    }
    throw new Error(`Speech was not ready after ${MAX_POLL_COUNT} polls.`);
  };
}

/** Reads `reply` aloud in the server's voice, or in the phone's when that is unavailable. */
export function speakReply(reply: Message, cancellation: Cancellation): AppThunk<Promise<void>> {
  const text = splitByEmphasis(`${reply.text} ${reply.closingText}`.trim()).join('');
  return (dispatch, _getState, { speechSynthesizer }) =>
    dispatch(playServerSpeech(reply.id, cancellation)).catch(() =>
      speechSynthesizer.speak(text, cancellation.signal),
    );
}
