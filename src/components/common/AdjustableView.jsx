import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { clampNumber } from "@/utils/numbers";

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** A slider-like view: `gesture` adjusts it by touch, and `onAdjust(value)` by screen reader. Values are integers. */
export default function AdjustableView({
  label,
  range,
  value,
  valueText,
  onAdjust,
  gesture,
  ...viewProps
}) {
  function handleAction({ nativeEvent }) {
    const change =
      nativeEvent.actionName === "increment" ? range.step : -range.step;
    onAdjust(clampNumber(value + change, range.min, range.max));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAction}
        aria-label={label}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        {...viewProps}
      />
    </GestureDetector>
  );
}
