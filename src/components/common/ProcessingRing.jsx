import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import colors from "@/constants/colors";
import { useServices } from "@/hooks/useServices";
import { useStore } from "@/hooks/useStore";
import { translateMessage } from "@/i18n/translate";

const RING = { cx: 20, cy: 20, r: 17, strokeWidth: 4, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export default function ProcessingRing({ captureId, size }) {
  const { processing } = useServices();
  const percent = useStore(
    processing.store,
    (progress) => progress[captureId] ?? 0,
  );
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      aria-label={translateMessage("common.processing")}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Svg width={size} height={size} viewBox="0 0 40 40">
        <Circle {...RING} stroke={colors.track} />
        <Circle
          {...RING}
          stroke={colors.primaryOnDark}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
          transform="rotate(-90 20 20)"
        />
      </Svg>
    </View>
  );
}
