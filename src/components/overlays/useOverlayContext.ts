import type { Context } from 'react';
import { use } from 'react';

export function useOverlayContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('Overlays require an OverlayProvider ancestor.');
  return value;
}
