import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Icon from "@/components/icons/Icon";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { useEntranceProgress } from "@/hooks/useEntranceProgress";
import { useServices } from "@/hooks/useServices";
import { translateMessage } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";
import { openCapture } from "@/utils/navigation";
import AppPressable from "./AppPressable";
import AppText from "./AppText";
import StoredImage from "./StoredImage";

const SLIDE_DISTANCE = 12;

function getToastAction({ capture, linksToSettings }, permissions) {
  if (capture)
    return {
      title: translateMessage("toasts.view"),
      onPress: () => openCapture(capture.id),
    };
  if (linksToSettings)
    return {
      title: translateMessage("common.openSettings"),
      onPress: permissions.openSettings,
    };
  return null;
}

export default function Toast({ toast }) {
  const { permissions, toasts } = useServices();
  const message = translateMessage(toast.messageKey);
  const action = getToastAction(toast, permissions);
  const progress = useEntranceProgress();
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [{ translateY: (progress.value - 1) * SLIDE_DISTANCE }],
  }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  function handlePress() {
    toasts.dismissToast();
    action?.onPress();
  }

  return (
    <Animated.View accessibilityRole="alert" style={entranceStyle}>
      <AppPressable onPress={handlePress} style={styles.toast}>
        {toast.capture ? (
          <StoredImage
            path={toast.capture.thumbPath}
            style={styles.thumbnail}
          />
        ) : (
          <Icon
            name={toast.isError ? "alert-circle" : "checkmark-circle"}
            color={toast.isError ? colors.emf : colors.lock}
          />
        )}
        <View style={[commonStyles.wrappingRow, commonStyles.fill]}>
          <AppText variant="label" isCompact style={commonStyles.shrink}>
            {message}
          </AppText>
          {action && (
            <AppText variant="label" isCompact color={colors.primaryOnDark}>
              {action.title}
            </AppText>
          )}
        </View>
      </AppPressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: 58,
    flexDirection: "row",
    alignItems: "center",
    gap: sizes.md,
    paddingHorizontal: sizes.md,
    paddingVertical: sizes.sm,
    borderWidth: 1,
    borderColor: colors.controlStrong,
    borderRadius: sizes.radiusLg,
    backgroundColor: colors.control,
  },
  thumbnail: { width: 40, height: 40, borderRadius: sizes.radiusSm },
});
