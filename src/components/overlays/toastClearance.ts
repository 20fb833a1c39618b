import { createContext, type Dispatch, type SetStateAction, useEffect } from 'react';

import { useOverlayContext } from './useOverlayContext';

/** The space that a set of controls takes up, measured from the bottom of the window. */
export interface ToastClearance {
  height: number;
}

type SetClearances = Dispatch<SetStateAction<ToastClearance[]>>;

export const ToastClearanceContext = createContext<SetClearances | null>(null);

/** Keeps toasts above the lowest `height` points of the window while the caller is mounted. */
export function useToastClearance(height: number): void {
  const setClearances = useOverlayContext(ToastClearanceContext);

  useEffect(() => {
    if (height === 0) return;
    const clearance = { height };
    setClearances((clearances) => [...clearances, clearance]);
    return () => setClearances((clearances) => clearances.filter((item) => item !== clearance));
  }, [height, setClearances]);
}
