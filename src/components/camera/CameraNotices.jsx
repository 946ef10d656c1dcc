import { StyleSheet, View } from "react-native";
import AppPressable from "@/components/common/AppPressable";
import AppText from "@/components/common/AppText";
import Icon from "@/components/icons/Icon";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { useServices } from "@/hooks/useServices";
import { useStore } from "@/hooks/useStore";
import { translateMessage } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";

function Notice({ icon, message, actionTitle, onAction }) {
  return (
    <View style={[commonStyles.row, styles.notice]}>
      <Icon name={icon} size={20} color={colors.emf} />
      <View style={[commonStyles.wrappingRow, styles.content]}>
        <AppText
          variant="label"
          isCompact
          accessibilityRole="alert"
          style={[commonStyles.shrink, styles.message]}
        >
          {message}
        </AppText>
        {onAction && (
          <AppPressable onPress={onAction} style={styles.action}>
            <AppText variant="label" isCompact color={colors.primaryOnDark}>
              {actionTitle}
            </AppText>
          </AppPressable>
        )}
      </View>
    </View>
  );
}

export default function CameraNotices() {
  const { camera, liveOverlay, recording } = useServices();
  const { detectionError, isTorchOn, capabilities } = useStore(camera.store);
  const isDark = useStore(liveOverlay.isDarkStore);
  const isIdle = useStore(recording.store, ({ phase }) => phase === "idle");
  const canTurnOnTorch = capabilities.hasTorch && !isTorchOn;

  return (
    <View style={[commonStyles.passesTouches, styles.notices]}>
      {detectionError && (
        <Notice
          icon="warning-outline"
          message={translateMessage(`camera.${detectionError}Error`)}
          actionTitle={translateMessage("common.retry")}
          onAction={isIdle ? camera.restartCamera : undefined}
        />
      )}
      {isDark && (
        <Notice
          icon="moon-outline"
          message={translateMessage("camera.tooDark")}
          actionTitle={translateMessage("camera.turnOnTorch")}
          onAction={canTurnOnTorch ? camera.toggleTorch : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The overlay's panels scale with the width, as percentage padding does.
  notices: {
    alignItems: "center",
    gap: sizes.sm,
    paddingTop: "29%",
    paddingHorizontal: sizes.lg,
  },
  notice: {
    maxWidth: "100%",
    paddingHorizontal: sizes.md,
    borderRadius: sizes.radiusLg,
    backgroundColor: colors.card,
  },
  content: { rowGap: 0 },
  message: { paddingVertical: sizes.sm },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
  },
});
