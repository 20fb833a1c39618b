import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Column, Logo, Screen } from '../components';
import { t } from '../i18n';
import { spacing, useTheme } from '../theme';

/** A full screen outside the navigator: a loading indicator, or `children` in its place. */
export function LaunchScreen({ children }: PropsWithChildren) {
  const { colors } = useTheme();

  return (
    <Screen>
      <Column fill justify="center" gap="gap" style={styles.content}>
        {children ?? (
          <Column align="center" gap="xl">
            <Logo size={72} />
            <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />
          </Column>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.page } });
