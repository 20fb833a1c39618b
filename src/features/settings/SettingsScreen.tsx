import { AccountSection } from './sections/AccountSection';
import { AppearanceSection } from './sections/AppearanceSection';
import { CoachSection } from './sections/CoachSection';
import { DataSection } from './sections/DataSection';
import { LegalSection } from './sections/LegalSection';
import { PlansSection } from './sections/PlansSection';
import { ProfileSection } from './sections/ProfileSection';
import { useIsOnline, useProfile } from '../../api';
import { Banner, StackScreen } from '../../components';
import { t } from '../../i18n';
import { PlanSummaryCard } from '../billing';

export function SettingsScreen() {
  const profile = useProfile();
  const isOnline = useIsOnline();
  if (!profile) return null;

  return (
    <StackScreen title={t('common.settings')}>
      {!isOnline && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          title={t('settings.offline.title')}
          message={t('settings.offline.message')}
        />
      )}
      <PlanSummaryCard plan={profile.plan} />
      <AppearanceSection profile={profile} />
      <CoachSection profile={profile} />
      <DataSection />
      <ProfileSection profile={profile} />
      <PlansSection />
      <LegalSection />
      <AccountSection profile={profile} />
    </StackScreen>
  );
}
