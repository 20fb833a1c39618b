import { StyleSheet } from 'react-native';

import { endSession } from '../api';
import { Column, EmptyState, Row, Screen, TextButton } from '../components';
import { t } from '../i18n';
import { useAppDispatch } from '../store/hooks';
import { spacing } from '../theme';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
  onSignedOut?: () => void;
}

/** Replaces the navigator. Signing in again clears cached data, which may be the error's cause. */
export function ErrorScreen({ title, message, onRetry, onSignedOut }: ErrorScreenProps) {
  const dispatch = useAppDispatch();

  return (
    <Screen>
      <Column fill justify="center" gap="gap" style={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          title={title}
          message={message}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
        <Row justify="center">
          <TextButton
            label={t('errors.signInAgain')}
            size="large"
            onPress={() => dispatch(endSession({ keepOutbox: true })).then(onSignedOut)}
          />
        </Row>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.page } });
