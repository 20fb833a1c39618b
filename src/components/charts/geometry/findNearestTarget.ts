import type { Position, TouchTarget } from '../types';

export type TouchAxes = 'x' | 'xy';

/** Returns the member of `targets` closest to `touch`, measuring distance along `axes`. */
export function findNearestTarget(
  targets: readonly TouchTarget[],
  touch: Position,
  axes: TouchAxes,
): TouchTarget | undefined {
  const distances = targets.map(({ x, y }) =>
    Math.hypot(x - touch.x, axes === 'xy' ? y - touch.y : 0),
  );
  return targets[distances.indexOf(Math.min(...distances))];
}
