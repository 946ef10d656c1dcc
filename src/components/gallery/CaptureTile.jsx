import { StyleSheet, View } from "react-native";
import AppPressable from "@/components/common/AppPressable";
import AppText from "@/components/common/AppText";
import Icon from "@/components/icons/Icon";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { useIsSmallScreen } from "@/hooks/useIsSmallScreen";
import { useServices } from "@/hooks/useServices";
import { describeCapture } from "@/i18n/describeCapture";
import { translateMessage } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";
import galleryStyles from "@/styles/gallery.styles";
import { openCapture } from "@/utils/navigation";
import CaptureTileContent from "./CaptureTileContent";

export default function CaptureTile({
  capture,
  isSelecting,
  isSelected,
  onToggleSelection,
}) {
  const { processing } = useServices();
  const isSmallScreen = useIsSmallScreen();
  return (
    <View style={galleryStyles.tile}>
      <AppPressable
        accessibilityRole={isSelecting ? "checkbox" : "link"}
        aria-label={describeCapture(capture)}
        aria-checked={isSelected}
        onPress={() =>
          isSelecting ? onToggleSelection(capture.id) : openCapture(capture.id)
        }
        onLongPress={() => onToggleSelection(capture.id)}
        style={commonStyles.fill}
      >
        <CaptureTileContent capture={capture} />
        {isSelected && (
          <View
            style={[StyleSheet.absoluteFill, commonStyles.selectionOutline]}
          />
        )}
        {isSelecting && (
          <View
            style={[
              commonStyles.centered,
              styles.checkCircle,
              isSelected && styles.checkedCircle,
            ]}
          >
            {isSelected && <Icon name="checkmark" size={16} />}
          </View>
        )}
      </AppPressable>
      {capture.status === "failed" && !isSelecting && (
        <AppPressable
          aria-label={`${translateMessage("common.retry")}, ${capture.title}`}
          onPress={() => processing.enqueueCapture(capture.id)}
          style={[commonStyles.centered, styles.retryTarget]}
        >
          <View style={styles.retryPill}>
            {isSmallScreen ? (
              <Icon name="refresh" size={16} color={colors.background} />
            ) : (
              <AppText
                variant="smallLabel"
                isCompact
                adjustsFontSizeToFit
                numberOfLines={1}
                color={colors.background}
              >
                {translateMessage("common.retry")}
              </AppText>
            )}
          </View>
        </AppPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  checkCircle: {
    position: "absolute",
    top: 6,
    end: 6,
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: sizes.radiusFull,
    backgroundColor: colors.panel,
  },
  checkedCircle: { backgroundColor: colors.primary },
  retryTarget: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: "3%",
    height: sizes.touchTarget,
  },
  retryPill: {
    maxWidth: "96%",
    paddingHorizontal: sizes.md,
    paddingVertical: 7,
    borderRadius: sizes.radiusFull,
    backgroundColor: colors.white,
  },
});
