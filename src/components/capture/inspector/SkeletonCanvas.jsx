import { Canvas, Picture } from "@shopify/react-native-skia";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useOverlayResources } from "@/hooks/useOverlayResources";
import { useSharedPicture } from "@/hooks/useSharedPicture";
import { drawSkeletons } from "@/overlay/drawSkeletons";
import { EMPTY_OVERLAY_STATE } from "@/overlay/overlayState";
import commonStyles from "@/styles/common.styles";

export default function SkeletonCanvas({ inspection, sourceRatio }) {
  const resources = useOverlayResources();
  const [{ width, height }, handleLayout] = useLayoutSize();
  const [picture, redrawPicture] = useSharedPicture();

  useEffect(() => {
    if (!resources || width === 0) return;
    const { pose, person, threshold } = inspection;
    // Counted persons are always drawn, which shows the inspected figure even below the threshold.
    const overlayState = {
      ...EMPTY_OVERLAY_STATE,
      threshold,
      pose: { ...pose, persons: [{ ...person, isCounted: true }] },
    };
    redrawPicture((canvas) =>
      drawSkeletons(canvas, resources, overlayState, {
        width,
        height,
        timeMs: 0,
        sourceRatio,
      }),
    );
  }, [resources, inspection, sourceRatio, width, height, redrawPicture]);

  return (
    <View
      onLayout={handleLayout}
      style={[StyleSheet.absoluteFill, commonStyles.ignoresTouches]}
    >
      <Canvas style={StyleSheet.absoluteFill}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
}
