import { useState } from 'react';

import type { ThreadListItem } from '@/lib/mailTypes';

export interface HeldRows {
  visibleRows: ThreadListItem[];
  /** The rows with new mail that are withheld, or kept at their old position. */
  newRowCount: number;
  /** The date by which each row that has been visible is sorted. */
  sortDates: ReadonlyMap<string, number>;
}

function releaseRows(rows: ThreadListItem[]): HeldRows {
  return {
    visibleRows: rows,
    newRowCount: 0,
    sortDates: new Map(rows.map((row) => [row.id, row.date])),
  };
}

/** Applies `rows` so that new mail moves no row of `previous`. Older pages are appended as usual. */
function holdNewRows(rows: ThreadListItem[], previous: HeldRows): HeldRows {
  const sortDates = new Map(previous.sortDates);
  const getSortDate = (row: ThreadListItem): number => sortDates.get(row.id) ?? 0;
  const visibleDates = previous.visibleRows.map(getSortDate);
  const newestDate = visibleDates[0] ?? Infinity;
  const oldestDate = visibleDates.at(-1) ?? Infinity;

  // A read row between the visible rows is older mail from a sync, so it is not withheld.
  for (const row of rows) {
    const isNewMail = row.date > (row.unreadCount > 0 ? oldestDate : newestDate);
    if (!sortDates.has(row.id) && !isNewMail) sortDates.set(row.id, row.date);
  }

  const hasNewMail = (row: ThreadListItem): boolean =>
    !sortDates.has(row.id) || (row.unreadCount > 0 && row.date > getSortDate(row));
  return {
    visibleRows: rows
      .filter((row) => sortDates.has(row.id))
      .sort((first, second) => getSortDate(second) - getSortDate(first)),
    newRowCount: rows.filter(hasNewMail).length,
    sortDates,
  };
}

/** Passes `rows` through, except that new mail is held back while `isScrolled`. */
export function useHeldRows(rows: ThreadListItem[], isScrolled: boolean): HeldRows {
  const [state, setState] = useState(() => ({ rows, isScrolled, held: releaseRows(rows) }));
  if (state.rows === rows && state.isScrolled === isScrolled) return state.held;

  const held = isScrolled ? holdNewRows(rows, state.held) : releaseRows(rows);
  setState({ rows, isScrolled, held });
  return held;
}
