/** -1 is the previous message and 1 the next. */
export type Step = -1 | 1;

/** The edges of the content that the viewport touches. A short message touches both. */
export type ScrollEdges = 'none' | 'top' | 'end' | 'both';

export const PULL_THRESHOLD = 80;

const MIN_FLICK_PULL = 20;
const MIN_FLICK_VELOCITY = 600;
const EDGE_TOLERANCE = 2;

export function getScrollEdges(
  scrollOffset: number,
  viewportHeight: number,
  contentHeight: number,
): ScrollEdges {
  'worklet';
  const isAtTop = scrollOffset <= EDGE_TOLERANCE;
  const isAtEnd = scrollOffset + viewportHeight >= contentHeight - EDGE_TOLERANCE;
  if (isAtTop) return isAtEnd ? 'both' : 'top';
  return isAtEnd ? 'end' : 'none';
}

function isAtEdge(edges: ScrollEdges, pull: number): boolean {
  'worklet';
  return edges === 'both' || edges === (pull > 0 ? 'top' : 'end');
}

/** Returns the pull after the finger moves by `changeY`. It grows only past an edge. */
export function updatePull(pull: number, changeY: number, edges: ScrollEdges): number {
  'worklet';
  const nextPull = pull + changeY;
  const isReturning = nextPull * pull > 0 && Math.abs(nextPull) <= Math.abs(pull);
  return isReturning || isAtEdge(edges, nextPull) ? nextPull : 0;
}

/** A flick counts only from an edge, so that fast scrolling stops at the end of a message. */
export function getSwipeStep(
  pull: number,
  velocityY: number,
  startEdges: ScrollEdges,
): Step | null {
  'worklet';
  const outwardVelocity = velocityY * Math.sign(pull);
  const isFast = outwardVelocity >= MIN_FLICK_VELOCITY;
  const isFlick = isFast && Math.abs(pull) >= MIN_FLICK_PULL && isAtEdge(startEdges, pull);
  const isPull = Math.abs(pull) >= PULL_THRESHOLD && Math.abs(velocityY) < MIN_FLICK_VELOCITY;
  if (!isFlick && !isPull) return null;
  return pull > 0 ? -1 : 1;
}
