export const SCREEN_GUTTER = 20;
export const CORNER_RADIUS = 16;
export const PILL_RADIUS = 999;
export const MIN_TOUCH_SIZE = 44;
/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH = 680;
