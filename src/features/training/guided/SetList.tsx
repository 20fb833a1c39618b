import { ListGroup, ListRow, Text } from '../../../components';
import { t } from '../../../i18n';
import { formatSet } from '../format';
import type { StepViewProps } from './viewProps';
import { countRemainingSets } from '../workout/stepOrder';
import { getNextSetValues } from '../workout/workoutStatus';

export function SetList({ step, onEditSet }: Pick<StepViewProps, 'step' | 'onEditSet'>) {
  function renderSet(_: unknown, index: number) {
    const title = t('training.set.title', { number: index + 1 });
    const completedSet = step.completedSets[index];
    if (completedSet) {
      const set = formatSet(completedSet, step);
      return (
        <ListRow
          key={index}
          variant="menu"
          icon="checkmark-circle"
          title={title}
          trailing={<Text variant="bodyStrong">{set}</Text>}
          accessibilityLabel={t('training.set.edit', { number: index + 1, set })}
          onPress={() => onEditSet({ stepId: step.id, setIndex: index })}
        />
      );
    }
    if (index === step.completedSets.length) {
      const trailing = (
        <Text variant="bodyStrong" color="brandText">
          {t('training.set.now')}
        </Text>
      );
      return (
        <ListRow
          key={index}
          variant="menu"
          icon="radio-button-on"
          title={title}
          trailing={trailing}
        />
      );
    }
    return (
      <ListRow
        key={index}
        variant="menu"
        icon="ellipse-outline"
        color="textSecondary"
        title={title}
        detail={formatSet(getNextSetValues(step), step)}
      />
    );
  }

  return (
    <ListGroup>
      {Array.from({ length: step.completedSets.length + countRemainingSets(step) }, renderSet)}
    </ListGroup>
  );
}
