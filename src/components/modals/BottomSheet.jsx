import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import AppText from "@/components/common/AppText";
import colors from "@/constants/colors";
import sizes, { ANIMATION_DURATION_MS } from "@/constants/sizes";
import { useBackInterception } from "@/hooks/useBackInterception";
import { useEntranceProgress } from "@/hooks/useEntranceProgress";
import { translateMessage } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";

const SLIDE_DISTANCE = 160;
const DISMISS_DISTANCE = 80;

/** The backdrop, a downward drag on the title and Android's back button call `onClose`. `footer` never scrolls. */
export default function BottomSheet({ title, children, footer, onClose }) {
  const insets = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const dragOffset = useSharedValue(0);
  useBackInterception(onClose);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.value }));
  const sheetStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [
      { translateY: (1 - progress.value) * SLIDE_DISTANCE + dragOffset.value },
    ],
  }));

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          accessibilityRole="button"
          aria-label={translateMessage("common.close")}
          onPress={onClose}
          style={styles.backdrop}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          commonStyles.passesTouches,
          styles.container,
          { paddingTop: insets.top + sizes.touchTarget },
        ]}
      >
        <Animated.View
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom + sizes.md },
            sheetStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.header}>
              <View style={styles.handle} />
              <AppText variant="heading" isCompact>
                {title}
              </AppText>
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: "flex-end" },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: sizes.radiusXl,
    borderTopRightRadius: sizes.radiusXl,
    backgroundColor: colors.card,
  },
  header: {
    alignItems: "flex-start",
    gap: sizes.md,
    paddingHorizontal: sizes.xl,
    paddingVertical: sizes.sm,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: sizes.xxs,
    borderRadius: sizes.radiusFull,
    backgroundColor: colors.track,
  },
  content: {
    paddingBottom: sizes.xxs,
    gap: sizes.sm,
    paddingHorizontal: sizes.xl,
  },
  footer: { gap: sizes.sm, paddingHorizontal: sizes.xl, paddingTop: sizes.lg },
});
