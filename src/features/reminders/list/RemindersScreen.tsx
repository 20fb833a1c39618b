import { NotificationsBanner } from './NotificationsBanner';
import { getErrorMessage, useIsOnline, useListRemindersQuery } from '../../../api';
import {
  Banner,
  Card,
  EmptyState,
  ErrorState,
  IconButton,
  Skeleton,
  SkeletonGroup,
  Spacer,
  StackScreen,
  Text,
} from '../../../components';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { ReminderCard } from '../ReminderCard';

const SKELETON_COUNT = 3;

function RemindersSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <Card key={index} gap="gap">
          <Skeleton width={90} height={28} />
          <Skeleton width="55%" />
          <Skeleton width={232} height={28} radius="full" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>) {
  const isOnline = useIsOnline();
  const { data, error, refetch } = useListRemindersQuery();
  const hasReminders = Boolean(data?.results.length);
  const openEditor = () => navigation.navigate('ReminderEditor');

  function renderReminders() {
    if (data && hasReminders) {
      return data.results.map((reminder) => <ReminderCard key={reminder.id} reminder={reminder} />);
    }
    if (data) {
      return (
        <EmptyState
          icon="alarm-outline"
          title={t('reminders.empty.title')}
          message={t('reminders.empty.message')}
          action={{ label: t('reminders.editor.create'), onPress: openEditor }}
        />
      );
    }
    if (!error) return <RemindersSkeleton />;
    return (
      <ErrorState
        title={t('reminders.loadError')}
        message={getErrorMessage(error)}
        isOffline={!isOnline}
        onRetry={refetch}
      />
    );
  }

  return (
    <StackScreen
      title={t('common.reminders')}
      onRefresh={refetch}
      headerRight={
        <IconButton
          icon="add"
          variant="primary"
          accessibilityLabel={t('reminders.add')}
          onPress={openEditor}
        />
      }
    >
      <NotificationsBanner hasReminders={hasReminders} />
      {!isOnline && hasReminders && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          title={t('reminders.offline.title')}
          message={t('reminders.offline.message')}
        />
      )}
      {renderReminders()}
      {hasReminders && <Spacer />}
      {data && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('reminders.hint')}
        </Text>
      )}
    </StackScreen>
  );
}
