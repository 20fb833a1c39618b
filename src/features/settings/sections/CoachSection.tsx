import { useNavigation } from '@react-navigation/native';

import type { Profile } from '../../../api';
import { useConfirm } from '../../../components';
import { t } from '../../../i18n';
import { useServices } from '../../../services/ServicesContext';
import { usePermission } from '../../../services/usePermission';
import { NavigationRow, SettingsSection, SwitchRow } from '../SettingsSection';
import { useSaveSettings } from '../useSaveSettings';

export function CoachSection({ profile }: { profile: Profile }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saveSettings = useSaveSettings();
  const { openSystemSettings } = useServices();
  const notifications = usePermission('notifications');
  const canRequestPermission = notifications.status === 'undetermined';

  function setProactiveCoaching(proactiveEnabled: boolean) {
    saveSettings({ proactiveEnabled });
    if (proactiveEnabled && canRequestPermission) void notifications.request();
  }

  function confirmLlmConsent() {
    return confirm({
      title: t('chat.consent.title'),
      message: t('settings.coach.llmConsentMessage'),
      confirmLabel: t('chat.consent.allow'),
      cancelLabel: t('chat.consent.decline'),
    });
  }

  async function setLlmConsent(llmConsent: boolean) {
    if (!llmConsent || (await confirmLlmConsent())) saveSettings({ llmConsent });
  }

  return (
    <SettingsSection title={t('settings.coach.title')}>
      <SwitchRow
        icon="pulse-outline"
        title={t('settings.coach.proactive')}
        value={profile.proactiveEnabled}
        onChange={setProactiveCoaching}
      />
      <NavigationRow
        icon="notifications-outline"
        title={t('settings.coach.notifications')}
        detail={t(`settings.coach.notificationStatuses.${notifications.status}`)}
        onPress={canRequestPermission ? notifications.request : openSystemSettings}
      />
      <NavigationRow
        icon="bookmark-outline"
        title={t('settings.coach.facts')}
        onPress={() => navigation.navigate('UserFacts')}
      />
      <SwitchRow
        icon="sparkles-outline"
        title={t('settings.coach.llmConsent')}
        value={profile.llmConsent}
        onChange={setLlmConsent}
      />
    </SettingsSection>
  );
}
