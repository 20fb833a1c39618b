import { useNavigation } from '@react-navigation/native';

import { describeOutlook, describeTarget } from './goalText';
import type { Goal } from '../../../api';
import { Column, MetricValue, ProgressRing, Row, SummaryCard, Text } from '../../../components';
import { t } from '../../../i18n';
import { formatNumber, MISSING_VALUE } from '../../../lib';

interface RingCardProps {
  fraction: number;
  title: string;
  value: string;
  unit?: string;
  caption: string;
  onPress?: () => void;
}

function RingCard({ fraction, title, value, unit = '', caption, onPress }: RingCardProps) {
  return (
    <SummaryCard accessibilityLabel={`${title}, ${value} ${unit}, ${caption}`} onPress={onPress}>
      <Row gap="page">
        <ProgressRing progress={fraction} accessibilityLabel={title}>
          <MetricValue value={formatNumber(fraction * 100, 0)} unit="%" size="large" />
        </ProgressRing>
        <Column fill gap="xxs">
          <Text variant="overline" color="textSecondary">
            {title}
          </Text>
          <MetricValue value={value} unit={unit} size="large" label={caption} />
        </Column>
      </Row>
    </SummaryCard>
  );
}

function getRemainingValue({ metricInfo, progress }: Goal): { value: string; unit?: string } {
  if (progress.isMet) return { value: t('progress.goals.reached') };
  if (progress.remaining === null) return { value: MISSING_VALUE };
  return {
    value: formatNumber(Math.abs(progress.remaining), metricInfo.decimals),
    unit: t('progress.goals.toGo', { unit: metricInfo.unit }),
  };
}

/** Progress toward a level, such as a target weight. */
export function MilestoneCard({ goal }: { goal: Goal }) {
  const navigation = useNavigation();
  const { entryKind, label } = goal.metricInfo;
  return (
    <RingCard
      fraction={goal.progress.fraction}
      title={entryKind === 'weight' ? describeTarget(goal) : `${label} · ${describeTarget(goal)}`}
      {...getRemainingValue(goal)}
      caption={describeOutlook(goal)}
      onPress={() => navigation.navigate('GoalEditor', { goalId: goal.id })}
    />
  );
}

export function MetGoalsCard({ goals }: { goals: Goal[] }) {
  const metCount = goals.filter((goal) => goal.progress.isMet).length;
  return (
    <RingCard
      fraction={metCount / goals.length}
      title={t('progress.goals.metGoals')}
      value={formatNumber(metCount)}
      unit={t('progress.goals.ofTarget', { target: goals.length })}
      caption={t('progress.goals.metGoalsHint')}
    />
  );
}
