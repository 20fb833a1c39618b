import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { t } from '../../../i18n';
import { ExportSheet } from '../../importExport';
import { NavigationRow, SettingsSection } from '../SettingsSection';

export function DataSection() {
  const navigation = useNavigation();
  const [isExportVisible, setIsExportVisible] = useState(false);

  return (
    <>
      <SettingsSection title={t('importExport.settings.title')}>
        <NavigationRow
          icon="download-outline"
          title={t('importExport.settings.import')}
          onPress={() => navigation.navigate('Import')}
        />
        <NavigationRow
          icon="share-outline"
          title={t('importExport.settings.export')}
          onPress={() => setIsExportVisible(true)}
        />
      </SettingsSection>
      <ExportSheet isVisible={isExportVisible} onClose={() => setIsExportVisible(false)} />
    </>
  );
}
