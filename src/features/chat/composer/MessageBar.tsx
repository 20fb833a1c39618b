import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ComposerField } from './ComposerField';
import { Banner, IconButton, Row, TextInput } from '../../../components';
import { t } from '../../../i18n';
import { formatNumber } from '../../../lib';
import { usePermission } from '../../../services/usePermission';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { sizes, spacing } from '../../../theme';
import { draftEdited, selectDraftAttachment, selectDraftText } from '../state/composerSlice';

const MAX_MESSAGE_LENGTH = 4_000;

interface MessageBarProps {
  /** Shown inside the field while it is empty. */
  fieldButtons: ReactNode;
  onAddEntry: () => void;
  onRecord: () => void;
  onSend: () => void;
}

export function MessageBar({ fieldButtons, onAddEntry, onRecord, onSend }: MessageBarProps) {
  const dispatch = useAppDispatch();
  const text = useAppSelector(selectDraftText);
  const hasAttachment = useAppSelector(selectDraftAttachment) !== null;
  const isMicrophoneDenied = usePermission('microphone').status === 'denied';
  const hasContent = hasAttachment || text.trim() !== '';
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;
  const canRecord = !hasContent && !isMicrophoneDenied;

  return (
    <>
      {isTooLong && (
        <Banner
          tone="danger"
          title={t('chat.composer.tooLong', { limit: formatNumber(MAX_MESSAGE_LENGTH) })}
        />
      )}
      <Row gap="sm" align="flex-end">
        <IconButton
          icon="add"
          size="large"
          accessibilityLabel={t('chat.composer.add')}
          onPress={onAddEntry}
        />
        <ComposerField>
          <TextInput
            aria-label={t('chat.composer.label')}
            placeholder={t(`chat.composer.${hasAttachment ? 'captionPlaceholder' : 'placeholder'}`)}
            multiline
            value={text}
            onChangeText={(newText) => dispatch(draftEdited(newText))}
            style={[styles.input, hasContent && styles.filledInput]}
          />
          {!hasContent && (
            <Row gap="none" style={styles.fieldButtons}>
              {fieldButtons}
            </Row>
          )}
        </ComposerField>
        <IconButton
          icon={canRecord ? 'mic' : 'arrow-up'}
          variant="primary"
          size="large"
          accessibilityLabel={t(canRecord ? 'chat.voice.record' : 'chat.composer.send')}
          isDisabled={isTooLong || (!canRecord && !hasContent)}
          onPress={canRecord ? onRecord : onSend}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: sizes.touchTarget * 3,
    // iOS gives a multiline input its own top padding unless `paddingTop` is set.
    paddingTop: 13,
    paddingBottom: spacing.md,
    paddingLeft: spacing.card,
  },
  filledInput: { paddingRight: spacing.card },
  fieldButtons: { paddingRight: spacing.xs },
});
