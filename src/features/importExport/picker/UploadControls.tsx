import { type ImportUpload, MAX_FILE_MB } from './useImportUpload';
import { useIsOnline } from '../../../api';
import {
  Banner,
  Button,
  Column,
  IconTile,
  ProgressBar,
  Row,
  SummaryCard,
  Text,
  TextButton,
} from '../../../components';
import { t } from '../../../i18n';

export function UploadControls({ state, chooseFile, cancelUpload }: ImportUpload) {
  const isOnline = useIsOnline();

  if (state.status === 'uploading') {
    const label = t(`importExport.picker.${state.progress < 1 ? 'uploading' : 'reading'}`);
    return (
      <SummaryCard gap="card">
        <Row gap="md">
          <IconTile name="document-text-outline" />
          <Column fill>
            <Text variant="bodyStrong">{label}</Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {state.fileName}
            </Text>
          </Column>
          <TextButton label={t('common.cancel')} onPress={cancelUpload} />
        </Row>
        <ProgressBar progress={state.progress} accessibilityLabel={label} />
      </SummaryCard>
    );
  }

  return (
    <>
      {!isOnline && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          title={t('importExport.picker.offline')}
          message={t('importExport.picker.offlineMessage')}
        />
      )}
      {isOnline && state.status === 'failed' && (
        <Banner tone="danger" title={state.title} message={state.message} />
      )}
      {isOnline && state.status === 'idle' && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('importExport.picker.limit', { maxMb: MAX_FILE_MB })}
        </Text>
      )}
      <Button
        icon="folder-open-outline"
        label={t('importExport.picker.choose')}
        isDisabled={!isOnline}
        onPress={chooseFile}
      />
    </>
  );
}
