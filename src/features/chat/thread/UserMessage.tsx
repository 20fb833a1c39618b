import type { PropsWithChildren } from 'react';

import { DeliveryStatus } from './DeliveryStatus';
import { TypingIndicator } from './TypingIndicator';
import type { Message } from '../../../api';
import { Column, Icon, Row, Text } from '../../../components';
import type { QueuedMessage } from '../../../entries';
import { t } from '../../../i18n';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { AttachmentPreview, UploadedAttachment } from '../media/AttachmentPreview';

type UserMessageProps = PropsWithChildren<Pick<Message, 'text' | 'source'>>;

/** The user's text, below its attachments, which are the `children`. */
function UserMessage({ text, source, children }: UserMessageProps) {
  const styles = useStyles();
  const isSpoken = source === 'voice' || source === 'assistant';

  return (
    <Column gap="xs" align="flex-end">
      {children}
      {(text !== '' || isSpoken) && (
        <Row gap="sm" style={styles.bubble}>
          {isSpoken && <Icon name="mic-outline" size={16} color="onMessageBubble" />}
          <Text color="onMessageBubble" selectable>
            {text || t('chat.media.audio.name')}
          </Text>
        </Row>
      )}
    </Column>
  );
}

export function DeliveredUserMessage({ message }: { message: Message }) {
  return (
    <UserMessage text={message.text} source={message.source}>
      {message.attachments.map(
        ({ id, kind }) => kind !== 'audio' && <UploadedAttachment key={id} id={id} kind={kind} />,
      )}
    </UserMessage>
  );
}

interface QueuedUserMessageProps {
  message: QueuedMessage;
  isLatest: boolean;
}

export function QueuedUserMessage({ message, isLatest }: QueuedUserMessageProps) {
  const isAwaitingReply = message.status === 'sending' && (message.uploadProgress ?? 1) === 1;

  return (
    <>
      <UserMessage text={message.text} source={message.source}>
        {message.attachments.map(
          ({ file, kind }) =>
            kind !== 'audio' && (
              <AttachmentPreview key={file.id} kind={kind} source={{ uri: file.uri }} />
            ),
        )}
      </UserMessage>
      {isAwaitingReply ? isLatest && <TypingIndicator /> : <DeliveryStatus message={message} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
    borderRadius: radius.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.messageBubble,
  },
}));
