import { buildThreadListItem } from '@/testing/builders';

import { insertGaps, isGap, type ListEntry } from './listEntries';

function buildRows(ids: string) {
  return [...ids].map((id) => buildThreadListItem({ id }));
}

function formatEntries(entries: ListEntry[]) {
  return entries.map((entry) => (isGap(entry) ? '_' : entry.id)).join('');
}

describe('insertGaps', () => {
  it.each([
    ['leaves a gap for each removed row', 'abcde', 'ade', 'a__de'],
    ['leaves no gap at the end', 'abc', 'ab', 'ab'],
    ['leaves no gap for a row that moved', 'abc', 'cab', 'cab'],
    ['leaves no gaps when many rows go at once', 'abcdefghijklmnz', 'z', 'z'],
  ])('%s', (_description, previousIds, ids, expected) => {
    expect(formatEntries(insertGaps(buildRows(ids), buildRows(previousIds)))).toBe(expected);
  });

  it('replaces a gap with the row that returns to it', () => {
    const entries = insertGaps(buildRows('ac'), buildRows('abc'));

    expect(formatEntries(insertGaps(buildRows('abc'), entries))).toBe('abc');
  });
});
