import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, IconButton, Row, Text, TextButton } from '../../../components';
import { t } from '../../../i18n';
import { useServices } from '../../../services/ServicesContext';
import { usePermission } from '../../../services/usePermission';
import { useAppDispatch } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { AttachmentPreview } from '../media/AttachmentPreview';
import { removeDraftAttachment } from '../state/chatThunks';
import type { DraftAttachment } from '../state/composerSlice';

export function LimitNotice({ onAddEntry }: { onAddEntry: () => void }) {
  const navigation = useNavigation();
  return (
    <Card gap="gap">
      <Text variant="bodyStrong" role="alert">
        {t('chat.composer.limitReached')}
      </Text>
      <Row align="stretch">
        <Button
          fill
          size="small"
          variant="secondary"
          icon="add"
          label={t('chat.composer.add')}
          onPress={onAddEntry}
        />
        <Button
          fill
          size="small"
          label={t('chat.composer.seePlans')}
          onPress={() => navigation.navigate('Upgrade', { reason: 'limit' })}
        />
      </Row>
    </Card>
  );
}

export function PermissionNotice() {
  const { openSystemSettings } = useServices();
  const isCameraDenied = usePermission('camera').status === 'denied';
  const isMicrophoneDenied = usePermission('microphone').status === 'denied';
  if (!isCameraDenied && !isMicrophoneDenied) return null;
  const deniedName = isCameraDenied ? 'camera' : 'microphone';

  return (
    <Row gap="sm" justify="center" style={styles.permissionNotice}>
      <Text variant="caption" color="textSecondary">
        {t(`chat.composer.accessOff.${isCameraDenied && isMicrophoneDenied ? 'both' : deniedName}`)}
      </Text>
      <TextButton
        label={t('common.openSystemSettings')}
        onPress={() => void openSystemSettings()}
      />
    </Row>
  );
}

export function AttachmentNotice({ attachment: { kind, file } }: { attachment: DraftAttachment }) {
  const dispatch = useAppDispatch();
  return (
    <Card variant="list">
      <Row gap="md" style={styles.attachment}>
        <AttachmentPreview kind={kind} source={{ uri: file.uri }} size="thumbnail" />
        <Column fill>
          <Text variant="bodyStrong">{t(`chat.media.${kind}.name`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t('chat.media.ready')}
          </Text>
        </Column>
        <IconButton
          icon="close"
          accessibilityLabel={t('chat.media.remove')}
          onPress={() => void dispatch(removeDraftAttachment())}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The link is a full touch target high, so it takes over the gaps around it.
  permissionNotice: { marginVertical: -spacing.sm },
  attachment: { paddingVertical: spacing.gap },
});
