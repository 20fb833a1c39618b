import type { ReactNode, Ref } from 'react';
import type { TextInput as NativeTextInput } from 'react-native';

import { useUnits } from '../../../../api';
import { Field, Row, Text, TextInput } from '../../../../components';
import type { Entry } from '../../../../entries';
import { t } from '../../../../i18n';
import { joinDetails, useToday } from '../../../../lib';
import { createThemedStyles, radius, spacing } from '../../../../theme';
import { describeEntry } from '../../summary/describeEntry';
import { formatDayName } from '../../summary/formatting';
import { usePreviousEntry } from '../EditedEntryContext';
import { EntrySummaryCard } from '../EntrySummaryCard';

interface MeasurementCardProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  error?: string;
  unit: string;
  autoFocus: boolean;
  inputRef?: Ref<NativeTextInput>;
  /** The entries of the same metric, newest first. */
  history: readonly Entry[];
  badge?: ReactNode;
}

/** One large numeric field, above the previous value of its metric. */
export function MeasurementCard({
  label,
  value,
  onChange,
  error,
  unit,
  autoFocus,
  inputRef,
  history,
  badge,
}: MeasurementCardProps) {
  const styles = useStyles();
  const today = useToday();
  const units = useUnits();
  const previousEntry = usePreviousEntry(history);

  function describePreviousEntry(entry: Entry): string {
    const summary = describeEntry(entry, units);
    return joinDetails(
      t('logbook.editor.lastTime', { summary: `${summary.value} ${summary.unit}`.trim() }),
      formatDayName(entry.localDate, today),
    );
  }

  return (
    <EntrySummaryCard badge={badge}>
      <Field error={error} hint={previousEntry && describePreviousEntry(previousEntry)}>
        <Row style={styles.frame}>
          <TextInput
            ref={inputRef}
            aria-label={label}
            variant="metricDisplay"
            value={value}
            onChangeText={onChange}
            placeholder="0"
            inputMode="decimal"
            returnKeyType="done"
            maxLength={12}
            autoFocus={autoFocus}
            selectTextOnFocus
            style={styles.input}
          />
          <Text variant="heading" color="textSecondary" numberOfLines={1}>
            {unit}
          </Text>
        </Row>
      </Field>
    </EntrySummaryCard>
  );
}

const useStyles = createThemedStyles(({ summaryColors }) => ({
  frame: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: summaryColors.surfaceInset,
  },
  input: { flex: 1, minWidth: '60%', paddingVertical: spacing.sm },
}));
