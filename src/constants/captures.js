export const LOOKS = ["normal", "thermal", "night", "crt"];
export const ASPECTS = ["9:16", "3:4", "full"];

/** Width divided by height of the area that a vertical crop retains. */
export const VERTICAL_RATIO = 9 / 16;

export const THUMBNAIL_WIDTH = 360;
export const MAX_TITLE_LENGTH = 60;
