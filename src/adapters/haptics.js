import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";

/** The impact is light because the actuator disturbs the magnetometer and accelerometer. */
export function playLockTap() {
  return impactAsync(ImpactFeedbackStyle.Light);
}
