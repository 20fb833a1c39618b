import type { ReactElement } from 'react';

import { useFoodSearch } from './useFoodSearch';
import { type Food, getErrorMessage, useIsOnline } from '../../../api';
import { EmptyState, ErrorState, ListGroup, ListSkeleton } from '../../../components';
import { t } from '../../../i18n';
import { SourceCredit } from '../amount/SourceCredit';

interface FoodResultsProps {
  query: string;
  renderFood: (food: Food) => ReactElement;
  onEnterByHand: () => void;
}

export function FoodResults({ query, renderFood, onEnterByHand }: FoodResultsProps) {
  const isOnline = useIsOnline();
  const { foods, error, retry } = useFoodSearch(query);
  const enterByHand = { label: t('foods.search.enterByHand'), onPress: onEnterByHand };

  if (foods?.length) {
    return (
      <>
        <ListGroup>{foods.map(renderFood)}</ListGroup>
        <SourceCredit source={foods.some((food) => food.barcode) ? 'product' : 'food'} />
      </>
    );
  }
  if (foods) {
    return (
      <EmptyState
        icon="search"
        title={t('foods.search.emptyTitle', { query })}
        message={t('foods.search.emptyMessage')}
        action={enterByHand}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('foods.search.offlineTitle')}
        message={t('foods.search.offlineMessage')}
        action={enterByHand}
      />
    );
  }
  if (!error) return <ListSkeleton rowCount={5} />;
  return (
    <ErrorState
      title={t('foods.search.errorTitle')}
      message={getErrorMessage(error)}
      onRetry={retry}
    />
  );
}
