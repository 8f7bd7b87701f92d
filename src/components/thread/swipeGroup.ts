/** Keeps at most one row of a list open. */
export interface SwipeGroup {
  /** Closes the open row and records `close` as the way to close the next one. */
  setOpenRow(close: () => void): void;
  clearOpenRow(close: () => void): void;
  /** Returns false if no row was open. */
  closeOpenRow(): boolean;
}

export function createSwipeGroup(): SwipeGroup {
  let closeRow: (() => void) | null = null;
  return {
    setOpenRow(close) {
      if (closeRow !== close) closeRow?.();
      closeRow = close;
    },
    clearOpenRow(close) {
      if (closeRow === close) closeRow = null;
    },
    closeOpenRow() {
      const close = closeRow;
      closeRow = null;
      close?.();
      return close !== null;
    },
  };
}
