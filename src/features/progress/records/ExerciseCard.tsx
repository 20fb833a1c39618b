import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { listBestResults } from './bestResults';
import type { ExerciseSummary } from '../../../api';
import { Badge, Card, Icon, MetricValue, Row, Text } from '../../../components';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';

export function BestResults({ summary }: { summary: ExerciseSummary }) {
  return (
    <Row wrap gap="none" align="flex-start">
      {listBestResults(summary).map((result) => (
        <View key={result.label} style={styles.result}>
          <MetricValue {...result} />
        </View>
      ))}
    </Row>
  );
}

export function PlateauBadge() {
  return <Badge tone="warning" label={t('progress.records.plateau')} />;
}

export function ExerciseCard({ summary }: { summary: ExerciseSummary }) {
  const navigation = useNavigation();
  const spokenParts = [
    summary.label,
    summary.isNew && t('progress.records.new'),
    summary.isPlateau && t('progress.records.plateau'),
    ...listBestResults(summary).map(({ label, value, unit }) => `${label} ${value} ${unit}`.trim()),
  ];

  return (
    <Card
      gap="xs"
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Exercise', { name: summary.exercise })}
    >
      <Row style={styles.header}>
        <Text variant="bodyStrong" fill>
          {summary.label}
        </Text>
        {summary.isNew && <Badge tone="brand" label={t('progress.records.new')} />}
        {summary.isPlateau && <PlateauBadge />}
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      </Row>
      <BestResults summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 24 },
  result: { minWidth: '33.3%', paddingRight: spacing.xxs },
});
