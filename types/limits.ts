export const MAX_KEYBOARD_COUNT = 50;
export const MAX_SET_COUNT = 200;
export const MAX_NAME_LENGTH = 40;
export const MAX_LEGEND_LENGTH = 16;
export const MAX_CAP_COUNT = 99;
export const MAX_CAP_LINE_COUNT = 400;
export const CAP_WIDTHS_U: readonly number[] = [1, 1.25, 1.5, 1.75, 2, 2.25, 2.75, 6, 6.25, 7];

export const MAX_KEY_COUNT = 150;
export const MIN_KEY_WIDTH_U = 1;
export const MAX_KEY_WIDTH_U = 10;
export const KEY_STEP_U = 0.25;

export const DEFAULT_SLACK_MM = 0.5;
export const MAX_SLACK_TENTHS = 20;

export const MAX_PHOTO_SIDE_PX = 4096;
