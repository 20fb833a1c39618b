import { useState } from 'react';

import { FoodResults } from './FoodResults';
import { FoodRow } from './FoodRow';
import type { Food } from '../../../api';
import { IconButton, SectionHeader } from '../../../components';
import type { MealItem } from '../../../entries';
import { t } from '../../../i18n';
import { FoodSheet } from '../amount/FoodSheet';
import { buildFoodItem } from '../meals/mealItems';
import { getItemPortion } from '../meals/portions';

interface FoodSelectorProps {
  query: string;
  items: MealItem[];
  onChange: (items: MealItem[]) => void;
  onEnterByHand: () => void;
}

/** Search results. A row's button toggles its usual portion, and the row asks for an amount. */
export function FoodSelector({ query, items, onChange, onEnterByHand }: FoodSelectorProps) {
  const [openFood, setOpenFood] = useState<Food>();
  const findItem = (food: Food) => items.find(({ foodId }) => foodId === food.id);

  function replaceItem(food: Food, replacements: MealItem[]) {
    onChange([...items.filter((item) => item !== findItem(food)), ...replacements]);
    setOpenFood(undefined);
  }

  function renderFood(food: Food) {
    const item = findItem(food);
    const toggleButton = (
      <IconButton
        icon={item ? 'checkmark' : 'add'}
        variant={item ? 'primary' : 'secondary'}
        accessibilityLabel={t(item ? 'foods.add.deselect' : 'foods.add.select', {
          name: food.name,
        })}
        onPress={() => replaceItem(food, item ? [] : [buildFoodItem(food)])}
      />
    );
    return (
      <FoodRow
        key={food.id}
        food={food}
        item={item}
        control={toggleButton}
        onPress={() => setOpenFood(food)}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('foods.search.results')} />
      <FoodResults query={query} renderFood={renderFood} onEnterByHand={onEnterByHand} />
      {openFood && (
        <FoodSheet
          food={openFood}
          initialPortion={getItemPortion(findItem(openFood) ?? buildFoodItem(openFood))}
          action="add"
          onSubmit={(item) => replaceItem(openFood, [item])}
          onClose={() => setOpenFood(undefined)}
        />
      )}
    </>
  );
}
