import { type Message, useGetUsageQuery } from '../../../api';
import { Chip, ChipRow } from '../../../components';
import { queueMessage } from '../../../entries';
import { t } from '../../../i18n';
import { capitalizeProperNouns } from '../../../lib';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSpokenMessageId, speechStarted, speechStopped } from '../state/threadSlice';

/** The follow-ups of the latest reply and, on a plan with spoken replies, its Listen button. */
export function ReplyActions({ reply }: { reply: Message }) {
  const dispatch = useAppDispatch();
  const isSpeaking = useAppSelector(selectSpokenMessageId) === reply.id;
  const canSpeak = Boolean(useGetUsageQuery().data?.entitlements.voiceReplies && reply.text);
  if (!canSpeak && reply.followUps.length === 0) return null;

  return (
    <ChipRow variant="wrap">
      {canSpeak && (
        <Chip
          icon={isSpeaking ? 'stop' : 'volume-medium-outline'}
          label={t(isSpeaking ? 'chat.voice.stopListening' : 'chat.voice.listen')}
          onPress={() => dispatch(isSpeaking ? speechStopped() : speechStarted(reply))}
        />
      )}
      {reply.followUps.map(({ label, text }) => (
        <Chip
          key={label}
          label={capitalizeProperNouns(label)}
          onPress={() => void dispatch(queueMessage({ text }))}
        />
      ))}
    </ChipRow>
  );
}
