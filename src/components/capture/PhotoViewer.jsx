import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import StoredImage from "@/components/common/StoredImage";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { usePhotoZoom } from "@/hooks/usePhotoZoom";
import commonStyles from "@/styles/common.styles";
import MediaBackdrop from "./MediaBackdrop";

export default function PhotoViewer({ capture }) {
  const [size, handleLayout] = useLayoutSize();
  const { gesture, zoomStyle } = usePhotoZoom(size, capture.aspectRatio);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="image"
        aria-label={capture.title}
        onLayout={handleLayout}
        style={styles.viewer}
      >
        <MediaBackdrop capture={capture} />
        <Animated.View style={[commonStyles.fill, zoomStyle]}>
          <StoredImage
            path={capture.filePath}
            contentFit="contain"
            allowDownscaling={false}
            cachePolicy="none"
            style={[commonStyles.fill, commonStyles.ignoresTouches]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: "hidden" },
});
