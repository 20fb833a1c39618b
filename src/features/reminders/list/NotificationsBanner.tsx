import { Banner } from '../../../components';
import { t } from '../../../i18n';
import { useServices } from '../../../services/ServicesContext';
import { usePermission } from '../../../services/usePermission';

export function NotificationsBanner({ hasReminders }: { hasReminders: boolean }) {
  const { openSystemSettings } = useServices();
  const { isLoaded, status, request } = usePermission('notifications');
  const isDenied = status === 'denied';
  const needsRequest = isLoaded && status === 'undetermined' && hasReminders;
  if (!isDenied && !needsRequest) return null;

  return (
    <Banner
      icon="notifications-off-outline"
      title={t('reminders.permission.title')}
      message={t('reminders.permission.message')}
      action={
        isDenied
          ? { label: t('common.openSystemSettings'), onPress: openSystemSettings }
          : { label: t('reminders.permission.allow'), onPress: request }
      }
    />
  );
}
