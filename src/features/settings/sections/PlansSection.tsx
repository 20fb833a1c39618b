import { useNavigation } from '@react-navigation/native';

import { useGetUsageQuery } from '../../../api';
import { Badge } from '../../../components';
import { t } from '../../../i18n';
import { NavigationRow, SettingsSection } from '../SettingsSection';

export function PlansSection() {
  const navigation = useNavigation();
  const entitlements = useGetUsageQuery().data?.entitlements;

  return (
    <SettingsSection title={t('settings.plans.title')}>
      <NavigationRow
        icon="pricetags-outline"
        title={t('settings.plans.compare')}
        onPress={() => navigation.navigate('Upgrade', { reason: 'plans' })}
      />
      {entitlements && !entitlements.earlyAccess && (
        <NavigationRow
          icon="analytics-outline"
          title={t('billing.benefits.analysis')}
          trailing={<Badge tone="brand" label={t('billing.plans.basic')} />}
          onPress={() => navigation.navigate('Upgrade', { reason: 'analysis' })}
        />
      )}
      {entitlements && !entitlements.voiceReplies && (
        <NavigationRow
          icon="volume-medium-outline"
          title={t('billing.benefits.voiceReplies')}
          trailing={<Badge tone="brand" label={t('billing.plans.premium')} />}
          onPress={() => navigation.navigate('Upgrade', { reason: 'voice' })}
        />
      )}
    </SettingsSection>
  );
}
