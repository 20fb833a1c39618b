import { useEffect, useState } from 'react';

import { type Food, useSearchFoodsQuery } from '../../../api';

export const MAX_QUERY_LENGTH = 100;
const DEBOUNCE_MS = 150;

interface FoodSearch {
  /** The latest results. Those of the previous query stay while the next ones load. */
  foods?: Food[];
  error?: unknown;
  retry: () => void;
}

export function useFoodSearch(query: string): FoodSearch {
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [query]);

  const { data, currentData, error, refetch } = useSearchFoodsQuery({ q: debouncedQuery });
  const isStale = query !== debouncedQuery || !currentData;
  const foods = (error ? currentData : data)?.results;
  return { foods: isStale && foods?.length === 0 ? undefined : foods, error, retry: refetch };
}
