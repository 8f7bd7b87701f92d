import { useCallback } from 'react';

import type { ThreadListItem, ThreadListSelector } from '@/lib/mailTypes';

import { useListState } from './useListState';

export interface MultiSelect {
  /** Null outside multi-select. */
  selectedIds: ReadonlySet<string> | null;
  selectedItems: ThreadListItem[];
  /** Enters multi-select with exactly `items` selected. */
  select(items: ThreadListItem[]): void;
  /** Enters multi-select, and leaves it when the last row is deselected. */
  toggle(item: ThreadListItem): void;
  exit(): void;
}

export function useMultiSelect(selector: ThreadListSelector, rows: ThreadListItem[]): MultiSelect {
  const [selectedIds, updateSelectedIds] = useListState<ReadonlySet<string> | null>(selector, null);

  const toggle = useCallback(
    ({ id }: ThreadListItem) =>
      updateSelectedIds((current) => {
        const next = new Set(current);
        if (!next.delete(id)) next.add(id);
        return next.size > 0 ? next : null;
      }),
    [updateSelectedIds],
  );

  return {
    selectedIds,
    selectedItems: selectedIds ? rows.filter((row) => selectedIds.has(row.id)) : [],
    select: (items) => updateSelectedIds(() => new Set(items.map((item) => item.id))),
    toggle,
    exit: () => updateSelectedIds(() => null),
  };
}
