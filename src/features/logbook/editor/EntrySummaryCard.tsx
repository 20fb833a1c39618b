import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useEditedEntry } from './EditedEntryContext';
import { Row, SummaryCard, Text } from '../../../components';
import { t } from '../../../i18n';
import { joinDetails, useToday } from '../../../lib';
import { spacing } from '../../../theme';
import { formatDayName } from '../summary/formatting';

/** The dark card at the top of an editor, headed by the entry's day and source. */
export function EntrySummaryCard({ badge, children }: PropsWithChildren<{ badge?: ReactNode }>) {
  const { localDate, source } = useEditedEntry();
  const today = useToday();

  return (
    <SummaryCard gap="md">
      <Row style={styles.header}>
        <Text variant="overline" color="textSecondary" fill>
          {joinDetails(formatDayName(localDate, today), t(`logbook.editor.sources.${source}`))}
        </Text>
        {badge}
      </Row>
      {children}
    </SummaryCard>
  );
}

// As tall as a badge, so the card keeps its height when one appears.
const styles = StyleSheet.create({ header: { minHeight: spacing.xl } });
