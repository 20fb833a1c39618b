import { Banner } from '../../components';
import { t } from '../../i18n';
import { usePermission } from '../../services/usePermission';

/** Follows a nudge in the thread, where the user can see what the notifications would bring. */
export function NudgePermissionOffer() {
  const { isLoaded, status, request } = usePermission('notifications');
  if (!isLoaded || status !== 'undetermined') return null;

  return (
    <Banner
      tone="neutral"
      icon="notifications-outline"
      title={t('reminders.permission.offerTitle')}
      message={t('reminders.permission.offerMessage')}
      action={{ label: t('reminders.permission.allow'), onPress: request }}
    />
  );
}
