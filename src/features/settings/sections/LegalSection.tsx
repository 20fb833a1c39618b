import { useNavigation } from '@react-navigation/native';

import { t } from '../../../i18n';
import { NavigationRow, SettingsSection } from '../SettingsSection';

const DOCUMENTS = [
  { documentName: 'privacy', icon: 'lock-closed-outline' },
  { documentName: 'terms', icon: 'document-text-outline' },
  { documentName: 'credits', icon: 'library-outline' },
] as const;

export function LegalSection() {
  const navigation = useNavigation();
  return (
    <SettingsSection title={t('settings.legal.title')}>
      {DOCUMENTS.map(({ documentName, icon }) => (
        <NavigationRow
          key={documentName}
          icon={icon}
          title={t(`legal.titles.${documentName}`)}
          onPress={() => navigation.navigate('Legal', { documentName })}
        />
      ))}
    </SettingsSection>
  );
}
