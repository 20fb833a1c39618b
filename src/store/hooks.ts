import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';

import type { Persistor } from './Persistor';
import type { RootState } from './rootReducer';
import type { NavigateFunction } from '../navigation/types';
import type { Services } from '../services/Services';

/** The `extra` argument of thunks and listeners. */
export interface StoreExtra extends Services {
  /** Opens a screen. The request waits until the signed-in screens are mounted. */
  navigate: NavigateFunction;
  persistor: Persistor;
}

export type { RootState };
export type AppDispatch = ThunkDispatch<RootState, StoreExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreExtra, UnknownAction>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, StoreExtra>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
