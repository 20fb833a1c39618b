import { useState } from 'react';

import { replaceItemFood } from './itemEdits';
import { MealItemSheet } from './MealItemSheet';
import type { Food } from '../../../api';
import { Badge, Button, ListGroup, ListRow, SectionHeader } from '../../../components';
import type { MealItem } from '../../../entries';
import { t } from '../../../i18n';
import { capitalizeFirst, formatNumber } from '../../../lib';
import { SourceCredit } from '../amount/SourceCredit';
import { formatWeighedPortion } from '../meals/formatting';
import { BLANK_ITEM, buildFoodItem } from '../meals/mealItems';
import { getItemPortion } from '../meals/portions';
import { FoodSearchSheet } from '../search/FoodSearchSheet';

/** The position being edited, which is past the end for a new item. No `item` means a search. */
interface ItemEdit {
  index: number;
  item?: MealItem;
}

interface MealItemListProps {
  items: MealItem[];
  onChange: (items: MealItem[]) => void;
}

function MealItemRow({ item, onPress }: { item: MealItem; onPress: () => void }) {
  const details =
    item.kcal === null
      ? {
          subtitle: t('foods.editor.notCounted'),
          trailing: <Badge tone="warning" label={t('foods.editor.fillIn')} />,
        }
      : {
          subtitle: formatWeighedPortion(getItemPortion(item)),
          value: formatNumber(item.kcal, 0),
          unit: t('foods.kcal'),
        };
  return <ListRow title={item.name} hasChevron onPress={onPress} {...details} />;
}

export function MealItemList({ items, onChange }: MealItemListProps) {
  const [edit, setEdit] = useState<ItemEdit>();
  const closeSheet = () => setEdit(undefined);

  function replaceItem(index: number, replacements: MealItem[]) {
    onChange([...items.slice(0, index), ...replacements, ...items.slice(index + 1)]);
    closeSheet();
  }

  function selectFood(index: number, food: Food) {
    const current = items[index];
    setEdit({ index, item: current ? replaceItemFood(current, food) : buildFoodItem(food) });
  }

  return (
    <>
      {items.length > 0 && (
        <>
          <SectionHeader title={t('foods.editor.items')} />
          <ListGroup>
            {items.map((item, index) => (
              <MealItemRow key={index} item={item} onPress={() => setEdit({ index, item })} />
            ))}
          </ListGroup>
        </>
      )}
      <Button
        variant="secondary"
        size="small"
        icon="add"
        label={t('foods.editor.addFood')}
        onPress={() => setEdit({ index: items.length })}
      />
      {items.some((item) => item.barcode && item.foodId) && <SourceCredit source="product" />}
      {edit && !edit.item && (
        <FoodSearchSheet
          initialQuery={items[edit.index]?.phrase ?? ''}
          onSelect={(food) => selectFood(edit.index, food)}
          onEnterByHand={(query) =>
            setEdit({ ...edit, item: { ...BLANK_ITEM, name: capitalizeFirst(query) } })
          }
          onClose={closeSheet}
        />
      )}
      {edit?.item && (
        <MealItemSheet
          initialItem={edit.item}
          onSubmit={(item) => replaceItem(edit.index, [item])}
          onChangeFood={() => setEdit({ index: edit.index })}
          onRemove={() => replaceItem(edit.index, [])}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
