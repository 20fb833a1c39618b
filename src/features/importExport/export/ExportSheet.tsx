import { useState } from 'react';

import { shareExport } from './shareExport';
import { getErrorMessage } from '../../../api';
import { Banner, Button, ListGroup, ListRow, Sheet, Switch } from '../../../components';
import { t } from '../../../i18n';
import { useAppDispatch } from '../../../store/hooks';

export function ExportSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const [includeMedia, setIncludeMedia] = useState(true);
  const [isExporting, setIsExporting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function startExport(): void {
    setIsExporting(true);
    setErrorMessage(null);
    dispatch(shareExport(includeMedia))
      .then(onClose, (error) => setErrorMessage(getErrorMessage(error)))
      .finally(() => setIsExporting(false));
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('importExport.export.title')}
      subtitle={t('importExport.export.subtitle')}
      onClose={onClose}
      footer={
        <Button
          icon="share-outline"
          label={t(`importExport.export.${isExporting ? 'preparing' : 'confirm'}`)}
          isLoading={isExporting}
          onPress={startExport}
        />
      }
    >
      {errorMessage && (
        <Banner tone="danger" title={t('importExport.export.failed')} message={errorMessage} />
      )}
      <ListGroup>
        <ListRow
          icon="grid-outline"
          title={t('importExport.export.spreadsheets')}
          subtitle={t('importExport.export.spreadsheetsMessage')}
        />
        <ListRow
          icon="archive-outline"
          title={t('importExport.export.backup')}
          subtitle={t('importExport.export.backupMessage')}
        />
        <ListRow
          icon="images-outline"
          title={t('importExport.export.media')}
          subtitle={t('importExport.export.mediaMessage')}
          control={
            <Switch
              accessibilityLabel={t('importExport.export.media')}
              value={includeMedia}
              onChange={setIncludeMedia}
            />
          }
        />
      </ListGroup>
    </Sheet>
  );
}
