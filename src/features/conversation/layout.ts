/** The side margin of a message's header and text. */
export const PAGE_MARGIN = 20;

export const ACTION_BAR_HEIGHT = 54;

/** Below this window width the action bar leaves Label and Forward to the menu. */
export const FULL_ACTION_BAR_MIN_WIDTH = 370;
