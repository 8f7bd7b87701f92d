/** What the rows of a list share: at most one of them is open. */
export interface SwipeGroup {
  /** Closes the open row and records `close` as the way to close the next one. */
  setOpenRow(close: () => void): void;
  clearOpenRow(close: () => void): void;
  /** Returns false if no row was open. */
  closeOpenRow(): boolean;
  /** The color of the tile that fills each row which is sliding out, by item id. */
  removalColors: Map<string, string>;
}

export function createSwipeGroup(): SwipeGroup {
  let closeRow: (() => void) | null = null;
  return {
    removalColors: new Map(),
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
