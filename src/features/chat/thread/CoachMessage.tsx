import { View } from 'react-native';

import { splitByEmphasis } from './emphasis';
import { ReplyActions } from './ReplyActions';
import { TypingIndicator } from './TypingIndicator';
import type { Message } from '../../../api';
import {
  Banner,
  Column,
  preventQuantityBreaks,
  RiseIn,
  Text,
  useErrorToast,
} from '../../../components';
import { t } from '../../../i18n';
import { capitalizeProperNouns } from '../../../lib';
import { useAppDispatch } from '../../../store/hooks';
import { NudgePermissionOffer } from '../../reminders';
import { ReplyCard } from '../cards/ReplyCard';
import { resendMessage } from '../state/chatThunks';

interface CoachMessageProps {
  message: Message;
  isLatest: boolean;
  /** Whether the message arrived while the thread was open, which animates its cards. */
  isNew: boolean;
}

function Paragraph({ text }: { text: string }) {
  if (!text) return null;
  return (
    <Text selectable>
      {splitByEmphasis(preventQuantityBreaks(capitalizeProperNouns(text))).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant="bodyStrong">
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

function FailedReply({ text, messageId }: { text: string; messageId: string }) {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const retry = () => void dispatch(resendMessage(messageId)).catch(showError);
  return (
    <Banner tone="danger" title={text} action={{ label: t('common.retry'), onPress: retry }} />
  );
}

export function CoachMessage({ message, isLatest, isNew }: CoachMessageProps) {
  const CardContainer = isNew ? RiseIn : View;

  if (message.status === 'pending') return <TypingIndicator />;
  if (message.status === 'failed' && message.inReplyTo) {
    return <FailedReply text={message.text} messageId={message.inReplyTo} />;
  }

  return (
    <Column gap="gap">
      <Paragraph text={message.text} />
      {message.cards.map((card, cardIndex) => (
        <CardContainer key={cardIndex}>
          <ReplyCard card={card} location={{ messageId: message.id, cardIndex }} />
        </CardContainer>
      ))}
      <Paragraph text={message.closingText} />
      {isLatest && <ReplyActions reply={message} />}
      {isLatest && !message.inReplyTo && <NudgePermissionOffer />}
    </Column>
  );
}
