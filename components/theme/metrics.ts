export const MIN_TOUCH_SIZE = 44;
export const SCREEN_PADDING = 16;
export const READABLE_WIDTH = 680;
export const WIDE_CONTENT_WIDTH = 1320;
export const SHORT_DURATION_MS = 240;
