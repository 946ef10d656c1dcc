import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import AppPressable from "@/components/common/AppPressable";
import colors from "@/constants/colors";
import sizes, { ANIMATION_DURATION_MS } from "@/constants/sizes";
import { translateMessage } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";

const CORE_SIZE = 62;
const TIMING = { duration: ANIMATION_DURATION_MS };

export default function RecordButton({ isRecording, disabled, onPress }) {
  const coreStyle = useAnimatedStyle(() => ({
    borderRadius: withTiming(CORE_SIZE / (isRecording ? 4 : 2), TIMING),
    transform: [{ scale: withTiming(isRecording ? 0.5 : 1, TIMING) }],
  }));

  return (
    <AppPressable
      aria-label={translateMessage(
        isRecording ? "camera.stopRecording" : "camera.startRecording",
      )}
      disabled={disabled}
      onPress={onPress}
      style={[commonStyles.centered, styles.ring]}
    >
      <Animated.View style={[styles.core, coreStyle]} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 80,
    height: 80,
    borderWidth: 4,
    borderColor: colors.white,
    borderRadius: sizes.radiusFull,
  },
  core: { width: CORE_SIZE, height: CORE_SIZE, backgroundColor: colors.record },
});
