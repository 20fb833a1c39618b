import { useNavigation } from '@react-navigation/native';

import { describeRecentDays, describeTarget, getCurrentValue } from './goalText';
import type { Goal } from '../../../api';
import { Card, Column, Icon, MetricValue, ProgressBar, Row, Text } from '../../../components';

export function GoalProgressCard({ goal }: { goal: Goal }) {
  const navigation = useNavigation();
  const { metricInfo, progress } = goal;
  const currentValue = getCurrentValue(goal);
  const targetText = describeTarget(goal);
  const recentDaysText = goal.active ? describeRecentDays(goal) : null;
  const spokenParts = [
    metricInfo.label,
    `${currentValue.value} ${currentValue.unit}`,
    targetText,
    recentDaysText,
  ];

  return (
    <Card
      gap="gap"
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('GoalEditor', { goalId: goal.id })}
    >
      <Row>
        <Column fill>
          <Text variant="bodyStrong">{metricInfo.label}</Text>
          <Text variant="caption" color="textSecondary">
            {targetText}
          </Text>
        </Column>
        <MetricValue {...currentValue} color={goal.active ? 'textPrimary' : 'textSecondary'} />
      </Row>
      {goal.active && (
        <ProgressBar progress={progress.fraction} accessibilityLabel={metricInfo.label} />
      )}
      {recentDaysText && (
        <Row wrap gap="xs" justify="space-between">
          <Text variant="caption" color="textSecondary">
            {recentDaysText}
          </Text>
          <Row gap="xs">
            {progress.days.map(({ date, isMet }) => (
              <Icon
                key={date}
                size={16}
                name={isMet ? 'checkmark-circle' : 'ellipse'}
                color={isMet ? 'success' : 'outline'}
              />
            ))}
          </Row>
        </Row>
      )}
    </Card>
  );
}
