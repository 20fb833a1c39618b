import { StyleSheet } from 'react-native';

import type { ImportJob } from '../../../api';
import {
  Column,
  Divider,
  IconTile,
  MetricValue,
  Row,
  SummaryCard,
  Text,
} from '../../../components';
import { t } from '../../../i18n';
import { formatDate, formatNumber } from '../../../lib';
import { spacing } from '../../../theme';
import { FORMAT_ICONS } from '../formats';

function formatDateRange({ firstDate, lastDate }: ImportJob): string | null {
  if (!firstDate || !lastDate) return null;
  const first = formatDate(firstDate, 'shortWithYear');
  const last = formatDate(lastDate, 'shortWithYear');
  return first === last ? first : t('importExport.dateRange', { first, last });
}

/** The source, dates and counts of what `job` adds. */
export function ImportCard({ job }: { job: ImportJob }) {
  return (
    <SummaryCard gap="card">
      <Row gap="md">
        <IconTile name={FORMAT_ICONS[job.format]} />
        <Column fill>
          <Text variant="bodyStrong">{t(`importExport.formats.${job.format}`)}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {formatDateRange(job) ?? job.fileName}
          </Text>
        </Column>
      </Row>
      {job.counts.length > 0 && (
        <>
          <Divider />
          <Row wrap align="flex-start">
            {job.counts.map(({ name, count }) => (
              <Column key={name} accessible style={styles.count}>
                <MetricValue
                  size="large"
                  value={formatNumber(count)}
                  label={t(`importExport.counts.${name}`, { count })}
                />
              </Column>
            ))}
          </Row>
        </>
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: '30%', paddingRight: spacing.gap },
});
