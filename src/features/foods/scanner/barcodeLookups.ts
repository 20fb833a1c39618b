import { api, type Food, isApiFailure, UNCACHED } from '../../../api';
import {
  type BarcodeLookup,
  barcodeLookupNotFound,
  barcodeLookupQueued,
  barcodeLookupRemoved,
  entriesSaved,
  type Meal,
  type MealEntry,
  pushEntryWrites,
  saveEntries,
  selectBarcodeLookups,
  startSyncWorker,
} from '../../../entries';
import type { AppStartListening, AppThunk } from '../../../store/hooks';
import { buildFoodItem } from '../meals/mealItems';
import { buildMeal, buildMealEntry } from '../meals/meals';

/** Resolves to null for an unknown `barcode`, and rejects when the lookup can be retried. */
export function fetchProduct(barcode: string): AppThunk<Promise<Food | null>> {
  return async (dispatch) => {
    try {
      return await dispatch(api.endpoints.getProduct.initiate({ barcode }, UNCACHED)).unwrap();
    } catch (error) {
      if (isApiFailure(error) && !error.isRetryable) return null;
      throw error;
    }
  };
}

export function buildUnknownProductMeal(barcode: string): Meal {
  return { ...buildMeal([]), barcode };
}

/** Returns the entry for `lookup`, dated when the barcode was scanned. */
export function buildLookupEntry(
  { id, occurredAt, localDate }: BarcodeLookup,
  meal: Meal,
): MealEntry {
  return { ...buildMealEntry(meal, 'barcode'), id, occurredAt, localDate };
}

function resolveQueuedLookups(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const lookups = selectBarcodeLookups(getState()).filter(({ status }) => status === 'queued');
    // A product that was entered by hand while offline is unknown until its meal is on the server.
    if (lookups.length > 0) await dispatch(pushEntryWrites());

    for (const lookup of lookups) {
      const product = await dispatch(fetchProduct(lookup.barcode));
      const isDiscarded = !selectBarcodeLookups(getState()).includes(lookup);
      if (isDiscarded) continue;
      if (product) {
        await dispatch(
          saveEntries([buildLookupEntry(lookup, buildMeal([buildFoodItem(product)]))]),
        );
      } else {
        dispatch(barcodeLookupNotFound(lookup.id));
      }
    }
  };
}

export function startFoodListeners(startListening: AppStartListening): void {
  startSyncWorker(startListening, {
    isTrigger: barcodeLookupQueued.match,
    run: resolveQueuedLookups,
  });

  // A lookup ends when its meal is saved, whether by the worker or from the prefilled form.
  startListening({
    actionCreator: entriesSaved,
    effect({ payload: entries }, { dispatch, getState }) {
      for (const { id } of selectBarcodeLookups(getState())) {
        if (entries.some((entry) => entry.id === id)) dispatch(barcodeLookupRemoved(id));
      }
    },
  });
}
