import { router } from "expo-router";
import { StyleSheet } from "react-native";
import AppPressable from "@/components/common/AppPressable";
import ProcessingRing from "@/components/common/ProcessingRing";
import StoredImage from "@/components/common/StoredImage";
import Icon from "@/components/icons/Icon";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { useServices } from "@/hooks/useServices";
import { useStore } from "@/hooks/useStore";
import { translateMessage } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";

function LatestCapture({ capture }) {
  if (!capture) return <Icon name="images-outline" />;
  if (capture.status === "processing")
    return <ProcessingRing captureId={capture.id} size={28} />;
  if (capture.status === "failed")
    return <Icon name="alert-circle-outline" color={colors.destructiveText} />;
  return (
    <StoredImage path={capture.thumbPath} style={StyleSheet.absoluteFill} />
  );
}

export default function GalleryButton({ disabled }) {
  const { library } = useServices();
  const capture = useStore(library.store, ({ captures }) =>
    captures.find(({ status }) => status !== "recording"),
  );
  return (
    <AppPressable
      aria-label={translateMessage("gallery.title")}
      disabled={disabled}
      onPress={() => router.navigate("/gallery")}
      style={[commonStyles.centered, styles.button, capture && styles.outlined]}
    >
      <LatestCapture capture={capture} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.buttonHeight,
    height: sizes.buttonHeight,
    borderRadius: sizes.radiusMd,
    overflow: "hidden",
    backgroundColor: colors.control,
  },
  outlined: { borderWidth: 2, borderColor: colors.white },
});
