import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Button } from '../buttons/Button';
import type { Action } from '../buttons/TextButton';
import { Card } from '../content/Card';
import { IconTile } from '../content/IconTile';
import type { IconName } from '../Icon';
import { Column } from '../layout/Flex';
import { Text } from '../Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <Card>
      <Column align="center" gap="gap" style={styles.content}>
        <IconTile name={icon} />
        <Column gap="xs" style={styles.text}>
          <Text variant="heading" role="heading" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </Column>
        {action && (
          <View style={styles.action}>
            <Button size="small" {...action} />
          </View>
        )}
      </Column>
    </Card>
  );
}

interface ErrorStateProps {
  title: string;
  message: string;
  /** Omits Retry, because the request is repeated on reconnect. */
  isOffline?: boolean;
  onRetry: () => void;
}

export function ErrorState({ title, message, isOffline, onRetry }: ErrorStateProps) {
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={title}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  text: { width: '100%', maxWidth: 290 },
  action: { minWidth: 130, marginTop: spacing.xs },
});
