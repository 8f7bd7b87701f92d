import { renderHook } from '@testing-library/react-native';

import type { ThreadListItem } from '@/lib/mailTypes';
import { buildThreadListItem } from '@/testing/builders';

import { useHeldRows } from './heldRows';

function buildRow(id: string, date: number, unreadCount = 1) {
  return buildThreadListItem({ id, date, unreadCount });
}

const [A, B, C] = [buildRow('a', 30), buildRow('b', 20), buildRow('c', 10)];

function renderScrolledList() {
  const { result, rerender } = renderHook(
    (props: { rows: ThreadListItem[]; isScrolled: boolean }) =>
      useHeldRows(props.rows, props.isScrolled),
    { initialProps: { rows: [A, B, C], isScrolled: true } },
  );
  return {
    update: (rows: ThreadListItem[], isScrolled = true) => rerender({ rows, isScrolled }),
    getState: () => ({
      ids: result.current.visibleRows.map((row) => row.id),
      newRowCount: result.current.newRowCount,
    }),
  };
}

describe('useHeldRows in a scrolled list', () => {
  it('withholds a new thread', () => {
    const list = renderScrolledList();

    list.update([buildRow('new', 40), A, B, C]);

    expect(list.getState()).toEqual({ ids: ['a', 'b', 'c'], newRowCount: 1 });
  });

  it('withholds a new thread that was already read on another device', () => {
    const list = renderScrolledList();

    list.update([buildRow('new', 40, 0), A, B, C]);

    expect(list.getState()).toEqual({ ids: ['a', 'b', 'c'], newRowCount: 1 });
  });

  it('withholds new mail that sorts between rows', () => {
    const list = renderScrolledList();

    list.update([A, buildRow('late', 25), B, C]);

    expect(list.getState()).toEqual({ ids: ['a', 'b', 'c'], newRowCount: 1 });
  });

  it('keeps a thread that got a reply at its position', () => {
    const list = renderScrolledList();

    list.update([buildRow('c', 40), A, B]);

    expect(list.getState()).toEqual({ ids: ['a', 'b', 'c'], newRowCount: 1 });
  });

  it('appends an older page', () => {
    const list = renderScrolledList();

    list.update([A, B, C, buildRow('older', 5)]);

    expect(list.getState()).toEqual({ ids: ['a', 'b', 'c', 'older'], newRowCount: 0 });
  });

  it('shows a row again after an undo', () => {
    const list = renderScrolledList();
    list.update([A, C]);

    list.update([A, B, C]);

    expect(list.getState()).toEqual({ ids: ['a', 'b', 'c'], newRowCount: 0 });
  });

  it('releases new mail at the top', () => {
    const list = renderScrolledList();
    const rows = [buildRow('new', 40), A, B, C];
    list.update(rows);

    list.update(rows, false);

    expect(list.getState()).toEqual({ ids: ['new', 'a', 'b', 'c'], newRowCount: 0 });
  });
});
