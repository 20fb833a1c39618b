import type { NavigationProp } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { spacing } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../Text';
import { Column, Row } from './Flex';
import { Screen } from './Screen';

type HeaderRoutes = { Reminders: undefined; Settings: undefined };

interface TabScreenProps extends PropsWithChildren {
  title: string;
  /** The small line above the title. */
  subtitle: string;
}

/** A tab's header above an unpadded body, which is usually a ScrollContent or a list. */
export function TabScreen({ title, subtitle, children }: TabScreenProps) {
  const navigation = useNavigation<NavigationProp<HeaderRoutes>>();
  return (
    <Screen>
      <Row style={styles.header}>
        <Column fill>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
          <Text variant="title" role="heading" numberOfLines={1}>
            {title}
          </Text>
        </Column>
        <IconButton
          icon="notifications-outline"
          accessibilityLabel={t('common.reminders')}
          onPress={() => navigation.navigate('Reminders')}
        />
        <IconButton
          icon="person"
          variant="primary"
          accessibilityLabel={t('common.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      <Column fill>{children}</Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.page, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
