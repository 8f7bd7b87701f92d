/** A drag that starts within this distance of the left edge belongs to the panes. */
export const EDGE_SWIPE_WIDTH = 28;

/** A drag is horizontal if it moves this far sideways before it moves this far vertically. */
export const DRAG_ACTIVATION_DISTANCE = 12;

const PROJECTION_SECONDS = 0.15;
const OVERDRAG_RESISTANCE = 0.2;

/** Returns where a drag released at `position` with `velocity` (pt/s) would come to rest. */
export function projectPosition(position: number, velocity: number): number {
  'worklet';
  return position + velocity * PROJECTION_SECONDS;
}

/** Returns `position`, with any distance outside `min` and `max` damped. */
export function dampOverdrag(position: number, min: number, max: number): number {
  'worklet';
  const clampedPosition = Math.min(max, Math.max(min, position));
  return clampedPosition + (position - clampedPosition) * OVERDRAG_RESISTANCE;
}
