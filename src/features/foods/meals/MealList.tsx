import { View } from 'react-native';

import { describeMeal } from './formatting';
import { copyMeal } from './meals';
import { Icon, ListGroup, ListRow, SectionHeader } from '../../../components';
import type { Meal } from '../../../entries';
import { t } from '../../../i18n';
import { createThemedStyles, radius } from '../../../theme';

interface MealListProps {
  title: string;
  meals: Meal[];
  /** Receives a copy of the pressed meal, ready to be saved. */
  onSelect: (meal: Meal) => void;
}

export function MealList({ title, meals, onSelect }: MealListProps) {
  const styles = useStyles();
  if (meals.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {meals.map((meal) => (
          <ListRow
            key={meal.name}
            icon="time-outline"
            title={meal.name}
            subtitle={describeMeal(meal)}
            accessibilityLabel={t('foods.recent.log', {
              name: meal.name,
              detail: describeMeal(meal),
            })}
            trailing={
              <View style={styles.addIcon}>
                <Icon name="add" size={20} />
              </View>
            }
            onPress={() => onSelect(copyMeal(meal))}
          />
        ))}
      </ListGroup>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  addIcon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surfaceInset,
  },
}));
