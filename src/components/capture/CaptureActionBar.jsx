import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppButton from "@/components/common/AppButton";
import IconButton from "@/components/common/IconButton";
import DeleteSheet from "@/components/modals/DeleteSheet";
import RenameSheet from "@/components/modals/RenameSheet";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { useServices } from "@/hooks/useServices";
import { useStore } from "@/hooks/useStore";
import { translateMessage } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";

export default function CaptureActionBar({ capture, hasFile, onOpenSheet }) {
  const { sharing, captureActions } = useServices();
  const isSharing = useStore(sharing.isBusyStore);
  const [isSaving, setIsSaving] = useState(false);
  const insets = useSafeAreaInsets();
  const { savedToLibrary } = capture;

  async function saveToPhotos() {
    setIsSaving(true);
    await captureActions.saveToPhotos(capture);
    setIsSaving(false);
  }

  function confirmDeletion() {
    onOpenSheet(DeleteSheet, {
      captureIds: [capture.id],
      onConfirmed: () => router.dismissTo("/gallery"),
    });
  }

  return (
    <View
      style={[
        commonStyles.row,
        styles.bar,
        { paddingBottom: Math.max(insets.bottom + sizes.xs, sizes.md) },
      ]}
    >
      <AppButton
        icon="share-outline"
        title={translateMessage("capture.share")}
        disabled={!hasFile}
        isBusy={isSharing}
        onPress={() => sharing.shareCapture(capture)}
        style={styles.shareButton}
      />
      <IconButton
        icon={savedToLibrary ? "checkmark-circle" : "download-outline"}
        color={savedToLibrary ? colors.lock : colors.text}
        label={translateMessage(
          savedToLibrary ? "capture.savedToPhotos" : "capture.saveToPhotos",
        )}
        disabled={!hasFile || isSaving}
        onPress={saveToPhotos}
        style={styles.iconButton}
      />
      <IconButton
        icon="create-outline"
        label={translateMessage("capture.rename")}
        onPress={() => onOpenSheet(RenameSheet, { capture })}
        style={styles.iconButton}
      />
      <IconButton
        icon="trash-outline"
        color={colors.destructiveText}
        label={translateMessage("common.delete")}
        onPress={confirmDeletion}
        style={styles.iconButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: sizes.md,
    paddingHorizontal: sizes.lg,
    borderTopWidth: 1,
    borderTopColor: colors.control,
  },
  shareButton: { flex: 1, paddingHorizontal: sizes.xs },
  iconButton: {
    width: sizes.buttonHeight,
    height: sizes.buttonHeight,
    borderRadius: sizes.radiusMd,
  },
});
