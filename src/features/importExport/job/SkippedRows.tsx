import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { type ImportJob, type SkippedRow, useListSkippedRowsQuery } from '../../../api';
import {
  Banner,
  Column,
  ListGroup,
  ListSkeleton,
  SectionHeader,
  Text,
  TextButton,
} from '../../../components';
import { t } from '../../../i18n';
import { formatNumber, joinDetails } from '../../../lib';
import { spacing } from '../../../theme';

export function SkippedRows({ job }: { job: ImportJob }) {
  if (job.skippedCount === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('importExport.skipped.title')}
        detail={formatNumber(job.skippedCount)}
      />
      {/* A new answer replaces the rows, and so their cursors. */}
      <SkippedRowPage key={[job.units, job.distanceUnit, job.dateOrder].join()} job={job} />
    </>
  );
}

function SkippedRowPage({ job, cursor }: { job: ImportJob; cursor?: string }) {
  const { data, isError, refetch } = useListSkippedRowsQuery({ importId: job.id, cursor });
  const [isExpanded, setIsExpanded] = useState(false);

  if (!data && isError) {
    const action = { label: t('common.retry'), onPress: refetch };
    return <Banner tone="neutral" title={t('importExport.skipped.loadFailed')} action={action} />;
  }
  if (!data) return <ListSkeleton rowCount={2} />;

  return (
    <>
      <ListGroup>
        {data.results.map((row) => (
          <SkippedRowItem key={row.id} row={row} isInArchive={row.fileName !== job.fileName} />
        ))}
        {data.next && !isExpanded && (
          <TextButton
            icon="chevron-down"
            label={t('importExport.skipped.showMore')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
      {data.next && isExpanded && <SkippedRowPage job={job} cursor={data.next} />}
    </>
  );
}

function SkippedRowItem({ row, isInArchive }: { row: SkippedRow; isInArchive: boolean }) {
  const { fileName, lineNumber, reason, text } = row;
  const line = lineNumber !== null && t('importExport.skipped.line', { lineNumber });
  return (
    <Column accessible gap="xxs" style={styles.row}>
      <Text variant="overline" color="warning">
        {joinDetails(isInArchive && fileName, line)}
      </Text>
      <Text variant="bodyMedium">{reason}</Text>
      {text ? (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {text}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
