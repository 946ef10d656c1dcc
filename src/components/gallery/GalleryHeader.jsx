import { StyleSheet } from "react-native";
import IconButton from "@/components/common/IconButton";
import ScreenHeader from "@/components/common/ScreenHeader";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { useIsSmallScreen } from "@/hooks/useIsSmallScreen";
import { translateMessage } from "@/i18n/translate";

export default function GalleryHeader({
  selectedIds,
  canSelect,
  onStartSelection,
  onEndSelection,
  onDelete,
}) {
  const isSmallScreen = useIsSmallScreen();
  if (selectedIds) {
    return (
      <ScreenHeader
        title={translateMessage("gallery.selected", {
          count: selectedIds.length,
        })}
        leading={
          <IconButton
            icon="close"
            label={translateMessage("gallery.cancelSelection")}
            onPress={onEndSelection}
          />
        }
        trailing={
          <IconButton
            icon="trash-outline"
            color={colors.destructiveText}
            label={translateMessage("gallery.deleteSelection")}
            disabled={selectedIds.length === 0}
            onPress={onDelete}
          />
        }
      />
    );
  }
  const selectTitle = translateMessage("gallery.select");
  return (
    <ScreenHeader
      title={translateMessage("gallery.title")}
      trailing={
        canSelect && (
          <IconButton
            icon={isSmallScreen ? "checkmark-circle-outline" : undefined}
            text={selectTitle}
            label={selectTitle}
            onPress={onStartSelection}
            style={!isSmallScreen && styles.selectButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  selectButton: { paddingHorizontal: sizes.lg },
});
