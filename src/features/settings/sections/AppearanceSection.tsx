import { useState } from 'react';

import type { Profile } from '../../../api';
import { OptionSheet } from '../../../components';
import { t } from '../../../i18n';
import { WEIGHT_UNITS } from '../../../lib';
import { NavigationRow, SettingsSection } from '../SettingsSection';
import { ThemePicker } from '../ThemePicker';
import { useSaveSettings } from '../useSaveSettings';

export function AppearanceSection({ profile }: { profile: Profile }) {
  const saveSettings = useSaveSettings();
  const [isChoosingUnits, setIsChoosingUnits] = useState(false);

  return (
    <>
      <SettingsSection title={t('settings.appearance.title')}>
        <ThemePicker value={profile.theme} onChange={(theme) => saveSettings({ theme })} />
        <NavigationRow
          icon="scale-outline"
          title={t('onboarding.profile.units')}
          detail={t(`onboarding.profile.${profile.units}`)}
          onPress={() => setIsChoosingUnits(true)}
        />
      </SettingsSection>
      <OptionSheet
        isVisible={isChoosingUnits}
        onClose={() => setIsChoosingUnits(false)}
        title={t('onboarding.profile.units')}
        options={WEIGHT_UNITS.map((units) => ({
          label: t(`onboarding.profile.${units}`),
          isSelected: units === profile.units,
          onPress: () => saveSettings({ units }),
        }))}
      />
    </>
  );
}
