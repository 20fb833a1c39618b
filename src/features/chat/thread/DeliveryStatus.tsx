import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { getErrorCode, getErrorMessage } from '../../../api';
import {
  Column,
  Icon,
  type IconName,
  ProgressBar,
  Row,
  Text,
  TextButton,
} from '../../../components';
import { cancelMessage, messageRetried, type QueuedMessage } from '../../../entries';
import { t } from '../../../i18n';
import { useAppDispatch } from '../../../store/hooks';
import { type ColorName, spacing } from '../../../theme';
import { PREVIEW_WIDTH } from '../media/AttachmentPreview';

interface StatusLineProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

function StatusLine({ icon, text, color = 'textSecondary' }: StatusLineProps) {
  return (
    <Row gap="xs" align="flex-start" justify="flex-end" role="status">
      <Icon name={icon} size={15} color={color} />
      <Text variant="unit" color={color}>
        {text}
      </Text>
    </Row>
  );
}

/** Shows only when a higher plan would have accepted the upload. */
function UpgradeButton({ failure }: Pick<QueuedMessage, 'failure'>) {
  const navigation = useNavigation();
  const code = getErrorCode(failure);
  if (code !== 'upgrade_required' && code !== 'upload_limit_reached') return null;
  const reason = code === 'upgrade_required' ? 'video' : 'limit';

  return (
    <TextButton
      label={t('chat.composer.seePlans')}
      onPress={() => navigation.navigate('Upgrade', { reason })}
    />
  );
}

/** Why a message has not been delivered yet, and what the user can do about it. */
export function DeliveryStatus({ message }: { message: QueuedMessage }) {
  const dispatch = useAppDispatch();
  const { id, status, failure, attachments, uploadProgress } = message;
  const cancel = () => void dispatch(cancelMessage(id));

  if (status === 'sending') {
    return (
      <Row style={[styles.actions, styles.upload]}>
        <Text aria-hidden variant="unit" color="textSecondary">
          {t('chat.thread.uploading')}
        </Text>
        <Column fill>
          <ProgressBar
            progress={uploadProgress ?? 0}
            accessibilityLabel={t('chat.thread.uploading')}
          />
        </Column>
        <TextButton label={t('common.cancel')} color="textSecondary" onPress={cancel} />
      </Row>
    );
  }

  if (status === 'failed') {
    return (
      <>
        <StatusLine icon="alert-circle-outline" color="danger" text={getErrorMessage(failure)} />
        <Row gap="sm" style={styles.actions}>
          <UpgradeButton failure={failure} />
          <TextButton label={t('common.retry')} onPress={() => dispatch(messageRetried(id))} />
          <TextButton label={t('common.delete')} color="textSecondary" onPress={cancel} />
        </Row>
      </>
    );
  }

  return (
    <>
      <StatusLine
        icon={status === 'offline' ? 'cloud-offline-outline' : 'time-outline'}
        text={t(`chat.thread.${status}`)}
      />
      {(attachments.length > 0 || failure?.kind === 'server') && (
        <Row gap="sm" style={styles.actions}>
          <UpgradeButton failure={failure} />
          <TextButton label={t('common.cancel')} color="textSecondary" onPress={cancel} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The buttons are a full touch target high, so they take over the gaps around them.
  actions: { alignSelf: 'flex-end', marginVertical: -spacing.gap },
  upload: { width: PREVIEW_WIDTH },
});
