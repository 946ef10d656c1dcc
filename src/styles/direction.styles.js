import { isRightToLeft } from "@/i18n/translate";

/** For the viewfinder, the player and the chart, whose coordinates do not mirror with the language. */
export const LEFT_TO_RIGHT_STYLE = { direction: "ltr" };

/** React Native misreads the locale's direction on Android, so screen roots set it explicitly. */
export function getDirectionStyle() {
  return isRightToLeft() ? { direction: "rtl" } : LEFT_TO_RIGHT_STYLE;
}
