import { useNavigation } from '@react-navigation/native';

import { SummaryLayout } from './SummaryLayout';
import { Column, Icon, ProgressBar, Row, Text, useIsVeryNarrowWindow } from '../../../components';
import {
  MACRO_NAMES,
  type NutrientTargets,
  selectEntriesOnDate,
  sumEntryNutrients,
} from '../../../entries';
import { t } from '../../../i18n';
import { formatNumber, useToday } from '../../../lib';
import { useAppSelector } from '../../../store/hooks';

interface MacroRowProps {
  label: string;
  grams: number;
  targetG: number | undefined;
}

function MacroRow({ label, grams, targetG }: MacroRowProps) {
  // The bar still shows the target, and the card would otherwise leave the thread no room.
  const isTargetHidden = useIsVeryNarrowWindow();
  return (
    <Column gap="xs">
      <Row wrap gap="none" justify="space-between">
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {label}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          <Text variant="captionStrong">{formatNumber(grams, 0)}</Text>
          {targetG && !isTargetHidden
            ? t('chat.today.ofGrams', { target: formatNumber(targetG, 0) })
            : t('chat.today.grams')}
        </Text>
      </Row>
      {targetG ? <ProgressBar progress={grams / targetG} accessibilityLabel={label} /> : null}
    </Column>
  );
}

export function NutritionSummary({ targets }: { targets: NutrientTargets }) {
  const navigation = useNavigation();
  const today = useToday();
  const entries = useAppSelector((state) => selectEntriesOnDate(state, today));
  const totals = sumEntryNutrients(entries);

  function handlePress() {
    if (targets.kcal) navigation.navigate('Tabs', { screen: 'Logbook' });
    else navigation.navigate('GoalEditor', { metricKey: 'kcal' });
  }

  return (
    <SummaryLayout
      label={t('chat.today.calories')}
      value={totals.kcal}
      target={targets.kcal}
      caption={
        targets.kcal
          ? t('chat.today.ofKcal', { target: formatNumber(targets.kcal, 0) })
          : t('chat.today.kcalToday')
      }
      onPress={handlePress}
    >
      {MACRO_NAMES.map((name) => (
        <MacroRow
          key={name}
          label={t(`chat.today.${name}`)}
          grams={totals[name]}
          targetG={targets[name]}
        />
      ))}
      {!targets.kcal && (
        <Row gap="xxs">
          <Text variant="captionStrong" color="brandText">
            {t('chat.today.setTarget')}
          </Text>
          <Icon name="chevron-forward" size={14} color="brandText" />
        </Row>
      )}
    </SummaryLayout>
  );
}
