import { useState } from 'react';

import { type Profile, useUpdateProfile } from '../../../api';
import { NameSheet, OptionSheet } from '../../../components';
import { t } from '../../../i18n';
import { GOAL_ICONS, GOAL_TYPES } from '../../onboarding';
import { NavigationRow, SettingsSection } from '../SettingsSection';
import { useSaveSettings } from '../useSaveSettings';

export function ProfileSection({ profile }: { profile: Profile }) {
  const saveSettings = useSaveSettings();
  const updateProfile = useUpdateProfile();
  const [openSheet, setOpenSheet] = useState<'name' | 'goal'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <SettingsSection title={t('settings.profile.title')}>
        <NavigationRow
          icon="person-outline"
          title={t('settings.profile.name')}
          detail={profile.displayName || t('settings.profile.noName')}
          onPress={() => setOpenSheet('name')}
        />
        <NavigationRow
          icon="flag-outline"
          title={t('settings.profile.goal')}
          detail={t(`onboarding.goalTypes.${profile.goalType}.title`)}
          onPress={() => setOpenSheet('goal')}
        />
      </SettingsSection>
      {openSheet === 'name' && (
        <NameSheet
          title={t('settings.profile.nameQuestion')}
          label={t('onboarding.profile.displayName')}
          submitLabel={t('common.save')}
          initialName={profile.displayName}
          isOptional
          onSubmit={(displayName) => updateProfile({ displayName })}
          onClose={closeSheet}
        />
      )}
      <OptionSheet
        isVisible={openSheet === 'goal'}
        onClose={closeSheet}
        title={t('settings.profile.goalQuestion')}
        options={GOAL_TYPES.map((goalType) => ({
          icon: GOAL_ICONS[goalType],
          label: t(`onboarding.goalTypes.${goalType}.title`),
          description: t(`onboarding.goalTypes.${goalType}.description`),
          isSelected: goalType === profile.goalType,
          onPress: () => saveSettings({ goalType }),
        }))}
      />
    </>
  );
}
