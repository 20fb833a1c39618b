import { useState } from 'react';

import { FoodResults } from './FoodResults';
import { FoodRow } from './FoodRow';
import { MAX_QUERY_LENGTH } from './useFoodSearch';
import type { Food } from '../../../api';
import { EmptyState, SearchField, Sheet } from '../../../components';
import { t } from '../../../i18n';

interface FoodSearchSheetProps {
  initialQuery: string;
  onSelect: (food: Food) => void;
  onEnterByHand: (query: string) => void;
  onClose: () => void;
}

export function FoodSearchSheet({
  initialQuery,
  onSelect,
  onEnterByHand,
  onClose,
}: FoodSearchSheetProps) {
  const [text, setText] = useState(initialQuery);
  const query = text.trim();
  const handleEnterByHand = () => onEnterByHand(query);

  return (
    <Sheet isVisible isFullHeight onClose={onClose} title={t('foods.search.title')}>
      <SearchField
        autoFocus
        label={t('foods.search.label')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
      />
      {query ? (
        <FoodResults
          query={query}
          renderFood={(food) => (
            <FoodRow key={food.id} food={food} onPress={() => onSelect(food)} />
          )}
          onEnterByHand={handleEnterByHand}
        />
      ) : (
        <EmptyState
          icon="restaurant-outline"
          title={t('foods.search.startTitle')}
          message={t('foods.search.startMessage')}
          action={{ label: t('foods.search.enterByHand'), onPress: handleEnterByHand }}
        />
      )}
    </Sheet>
  );
}
