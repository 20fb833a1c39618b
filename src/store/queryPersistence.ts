import { createAction } from '@reduxjs/toolkit';

import type { AccountStorage } from './AccountStorage';
import type { AppStartListening, AppThunk, RootState } from './hooks';

interface StoredResponse {
  cacheKey: string;
  data: unknown;
  fulfilledTimeStamp: number;
}

type QueryEntry = NonNullable<RootState['api']['queries'][string]>;

const MAX_RESPONSES_PER_ENDPOINT = 10;

export const storedResponseLoaded = createAction<StoredResponse>('queries/storedResponseLoaded');

/** Fills a query that has no data yet. Its status and error still describe the live request. */
export function applyStoredResponse(
  state: RootState,
  { cacheKey, ...response }: StoredResponse,
): RootState {
  const query = state.api.queries[cacheKey];
  if (!query || query.data !== undefined) return state;
  const queries = { ...state.api.queries, [cacheKey]: { ...query, ...response } as QueryEntry };
  return { ...state, api: { ...state.api, queries } };
}

/** Stores the data of `query`, or loads the stored data when it has none. */
function reconcileQuery(
  storage: AccountStorage,
  cacheKey: string,
  { endpointName, data, fulfilledTimeStamp = 0 }: QueryEntry,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistor }) => {
    const name = `queries/${endpointName}`;
    const responses = (await storage.read<StoredResponse[]>(name).catch(() => [])) ?? [];
    const stored = responses.find((response) => response.cacheKey === cacheKey);

    if (data !== undefined) {
      const others = responses.filter((response) => response !== stored);
      const latest = [{ cacheKey, data, fulfilledTimeStamp }, ...others];
      await storage.write(name, latest.slice(0, MAX_RESPONSES_PER_ENDPOINT));
    } else if (stored && persistor.accountStorage === storage) {
      dispatch(storedResponseLoaded(stored));
    }
  };
}

/**
 * Keeps each query's last response for offline display. A response is loaded when its query
 * starts, so launch time does not depend on how many are stored.
 */
export function startQueryPersistence(startListening: AppStartListening): void {
  let lastTask = Promise.resolve();

  startListening({
    predicate: (action, state, previousState) =>
      state.api.queries !== previousState.api.queries && !storedResponseLoaded.match(action),
    effect(_action, { dispatch, extra, getOriginalState, getState }) {
      const storage = extra.persistor.accountStorage;
      const previousQueries = getOriginalState().api.queries;

      for (const [cacheKey, query] of Object.entries(getState().api.queries)) {
        const previous = previousQueries[cacheKey];
        if (!storage || !query || (previous && hasSameResponse(previous, query))) continue;
        // Serialized, because the queries of an endpoint share one document. A failed write
        // only loses an offline copy.
        lastTask = lastTask
          .then(() => dispatch(reconcileQuery(storage, cacheKey, query)))
          .catch(() => undefined);
      }
    },
  });
}

function hasSameResponse(first: QueryEntry, second: QueryEntry): boolean {
  return first.data === second.data && first.fulfilledTimeStamp === second.fulfilledTimeStamp;
}
