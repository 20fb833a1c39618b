import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../../components';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { formatSet } from '../format';
import type { StepViewProps } from './viewProps';

interface CompletedSetChipsProps extends Pick<StepViewProps, 'step' | 'onEditSet'> {
  variant: 'wrap' | 'center';
}

export function CompletedSetChips({ step, variant, onEditSet }: CompletedSetChipsProps) {
  if (step.completedSets.length === 0) return null;
  return (
    <View style={styles.container}>
      <ChipRow variant={variant}>
        {step.completedSets.map((values, setIndex) => {
          const set = formatSet(values, step);
          return (
            <Chip
              key={setIndex}
              icon="checkmark"
              label={set}
              accessibilityLabel={t('training.set.edit', { number: setIndex + 1, set })}
              onPress={() => onEditSet({ stepId: step.id, setIndex })}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: spacing.md } });
