import { getScrollEdges, getSwipeStep, PULL_THRESHOLD, updatePull } from './messageSwipe';

it.each([
  [0, 500, 'both'],
  [0, 2000, 'top'],
  [700, 2000, 'none'],
  [1400, 2000, 'end'],
])('at offset %d of %d points, a viewport of 600 touches %s', (offset, height, expected) => {
  expect(getScrollEdges(offset, 600, height)).toBe(expected);
});

it('does not pull while the message can scroll that way', () => {
  expect(updatePull(0, -30, 'top')).toBe(0);
});

it('pulls past the end', () => {
  expect(updatePull(-10, -30, 'end')).toBe(-40);
});

it('follows a finger that returns after the message has started to scroll', () => {
  expect(updatePull(-40, 10, 'none')).toBe(-30);
});

it('steps after a slow pull past the threshold', () => {
  expect(getSwipeStep(-PULL_THRESHOLD, 0, 'top')).toBe(1);
});

it('stays after a short pull', () => {
  expect(getSwipeStep(PULL_THRESHOLD - 1, 0, 'both')).toBeNull();
});

it('steps after a flick from an edge', () => {
  expect(getSwipeStep(30, 900, 'top')).toBe(-1);
});

it('stays when fast scrolling runs into the end', () => {
  expect(getSwipeStep(-PULL_THRESHOLD, -2000, 'none')).toBeNull();
});

it('stays when the finger flicks back', () => {
  expect(getSwipeStep(-PULL_THRESHOLD, 900, 'end')).toBeNull();
});
