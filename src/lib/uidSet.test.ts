import { compressUids, getHighestUid } from './uidSet';

it('writes consecutive UIDs as ranges that span no gap', () => {
  expect(compressUids(['10', '9', '2', '11', '13', '2'])).toEqual(['2', '9:11', '13']);
});

it.each([
  [['2', '9:11'], 11],
  [['2'], 2],
  [[], undefined],
])('finds the highest UID of %p', (uidSet, expected) => {
  expect(getHighestUid(uidSet)).toBe(expected);
});
