import { createStore } from 'zustand/vanilla';

import type { ObservableFlag } from './types';

export interface MutableFlag extends ObservableFlag {
  /** Notifies the listeners only if `value` differs from the current one. */
  setValue(value: boolean): void;
}

export function createObservableFlag(initialValue: boolean): MutableFlag {
  const store = createStore(() => initialValue);
  return {
    getValue: store.getState,
    setValue: (value) => store.setState(value),
    subscribe: (listener) => store.subscribe((value) => listener(value)),
  };
}
