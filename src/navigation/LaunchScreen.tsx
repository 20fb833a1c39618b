import { ActivityIndicator } from 'react-native';

import { Column, Logo, Screen } from '../components';
import { t } from '../i18n';
import { useTheme } from '../theme';

/** Shown between sign-in and the profile's first response. */
export function LaunchScreen() {
  const { colors } = useTheme();

  return (
    <Screen>
      <Column fill align="center" justify="center" gap="xl">
        <Logo size={72} />
        <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />
      </Column>
    </Screen>
  );
}
