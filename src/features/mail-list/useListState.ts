import { useCallback, useState } from 'react';

import type { ThreadListSelector } from '@/lib/mailTypes';

/** State that returns to `initialValue`, which must be a constant, when the list changes. */
export function useListState<Value>(
  selector: ThreadListSelector,
  initialValue: Value,
): [Value, (update: (value: Value) => Value) => void] {
  const [state, setState] = useState({ selector, value: initialValue });

  const updateValue = useCallback(
    (update: (value: Value) => Value) =>
      setState((current) => ({
        selector,
        value: update(current.selector === selector ? current.value : initialValue),
      })),
    [selector, initialValue],
  );

  return [state.selector === selector ? state.value : initialValue, updateValue];
}
