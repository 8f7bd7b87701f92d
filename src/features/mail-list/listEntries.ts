import { useEffect, useState } from 'react';

import type { ThreadListItem } from '@/lib/mailTypes';
import { useServices } from '@/services/ServicesProvider';
import { durations } from '@/theme';

/** The space that a removed row leaves, which closes with an animation. */
export interface RowGap {
  id: string;
  isGap: true;
}

export type ListEntry = ThreadListItem | RowGap;

/** When more rows than this leave at once, the list changes without an animation. */
const MAX_GAP_COUNT = 12;
const GAP_LIFETIME_MS = durations.normal + 150;

export function isGap(entry: ListEntry): entry is RowGap {
  return 'isGap' in entry;
}

/** Returns `rows`, with a gap at the position of each entry of `previous` that is gone. */
export function insertGaps(rows: ThreadListItem[], previous: ListEntry[]): ListEntry[] {
  const rowIds = new Set(rows.map((row) => row.id));
  const gapsByNextRowId = new Map<string, RowGap[]>();
  let gaps: RowGap[] = [];
  for (const entry of previous) {
    if (!rowIds.has(entry.id)) {
      gaps.push(isGap(entry) ? entry : { id: entry.id, isGap: true });
    } else if (gaps.length > 0) {
      gapsByNextRowId.set(entry.id, gaps);
      gaps = [];
    }
  }
  // Gaps after the last row are dropped, because no row would move into them.
  const entries = rows.flatMap((row) => [...(gapsByNextRowId.get(row.id) ?? []), row]);
  return entries.length - rows.length > MAX_GAP_COUNT ? rows : entries;
}

export function useListEntries(rows: ThreadListItem[], isAnimated: boolean): ListEntry[] {
  const { clock } = useServices();
  const [state, setState] = useState<{ rows: ThreadListItem[]; entries: ListEntry[] }>({
    rows,
    entries: rows,
  });
  if (state.rows !== rows) {
    setState({ rows, entries: isAnimated ? insertGaps(rows, state.entries) : rows });
  }

  useEffect(() => {
    if (state.entries.length === state.rows.length) return;
    return clock.schedule(
      () => setState({ rows: state.rows, entries: state.rows }),
      GAP_LIFETIME_MS,
    );
  }, [clock, state]);

  return state.entries;
}
