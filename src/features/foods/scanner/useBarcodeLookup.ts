import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { buildUnknownProductMeal, fetchProduct } from './barcodeLookups';
import type { Food } from '../../../api';
import { queueBarcodeLookup } from '../../../entries';
import { useAppDispatch } from '../../../store/hooks';
import { buildMealEntry } from '../meals/meals';

// Time to move the camera off a dismissed product, which it would otherwise scan again at once.
const COOLDOWN_MS = 1_000;

type LookupState =
  | { status: 'idle' | 'loading' | 'cooldown' }
  | { status: 'found'; product: Food }
  | { status: 'queued'; barcode: string };

interface BarcodeLookupControls {
  state: LookupState;
  lookUpBarcode: (barcode: string) => Promise<void>;
  dismissResult: () => void;
}

/** An unknown barcode replaces the screen with the meal form. A failed lookup is queued. */
export function useBarcodeLookup(): BarcodeLookupControls {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [state, setState] = useState<LookupState>({ status: 'idle' });

  useEffect(() => {
    if (state.status !== 'cooldown') return undefined;
    const timeoutId = setTimeout(() => setState({ status: 'idle' }), COOLDOWN_MS);
    return () => clearTimeout(timeoutId);
  }, [state.status]);

  async function lookUpBarcode(barcode: string) {
    setState({ status: 'loading' });
    const product = await dispatch(fetchProduct(barcode)).catch(() => 'failed' as const);
    if (product === 'failed') {
      await dispatch(queueBarcodeLookup(barcode));
      setState({ status: 'queued', barcode });
    } else if (product) {
      setState({ status: 'found', product });
    } else if (navigation.isFocused()) {
      const draft = buildMealEntry(buildUnknownProductMeal(barcode), 'barcode');
      navigation.dispatch(StackActions.replace('EntryEditor', { draft }));
    }
  }

  return { state, lookUpBarcode, dismissResult: () => setState({ status: 'cooldown' }) };
}
