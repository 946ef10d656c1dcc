import { StyleSheet } from "react-native";
import StoredImage from "@/components/common/StoredImage";

const BLUR_RADIUS = 30;

/** Fills the space beside a portrait photo or video with its blurred thumbnail. */
export default function MediaBackdrop({ capture }) {
  return (
    <StoredImage
      path={capture.thumbPath}
      blurRadius={BLUR_RADIUS}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { opacity: 0.5 },
});
