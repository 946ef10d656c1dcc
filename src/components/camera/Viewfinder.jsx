import { Canvas, Picture } from "@shopify/react-native-skia";
import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import colors, { LOOK_TINTS } from "@/constants/colors";
import sizes from "@/constants/sizes";
import { useLookPicture } from "@/hooks/useLookPicture";
import { useOverlayPicture } from "@/hooks/useOverlayPicture";
import { useOverlayResources } from "@/hooks/useOverlayResources";
import { useServices } from "@/hooks/useServices";
import { useSetting } from "@/hooks/useSetting";
import { useStore } from "@/hooks/useStore";
import { useViewfinderGesture } from "@/hooks/useViewfinderGesture";
import commonStyles from "@/styles/common.styles";
import { LEFT_TO_RIGHT_STYLE } from "@/styles/direction.styles";
import BaselineButton from "./BaselineButton";
import CameraFeed from "./CameraFeed";
import FocusRing from "./FocusRing";
import OverlayDescription from "./OverlayDescription";
import ShutterDimmer from "./ShutterDimmer";

export default function Viewfinder({ layout }) {
  const { camera } = useServices();
  const [look] = useSetting("look");
  const [hasReadings] = useSetting("readingsOverlay");
  const isReady = useStore(camera.store, camera.isReady);
  const hasFrameError = useStore(
    camera.store,
    (state) => state.detectionError === "frame",
  );
  const resources = useOverlayResources();
  const hasLook = look !== "normal";
  const [lookPicture, handleLookImage] = useLookPicture(
    resources,
    layout.frame,
    { look, isVisible: hasLook && isReady && !hasFrameError },
  );
  const overlayPicture = useOverlayPicture(resources, layout);
  const [focusPoint, setFocusPoint] = useState(null);
  const gesture = useViewfinderGesture(setFocusPoint);

  return (
    <View
      style={[
        styles.viewfinder,
        LEFT_TO_RIGHT_STYLE,
        layout.frame,
        layout.frame.top > 0 && styles.rounded,
      ]}
    >
      <GestureDetector gesture={gesture}>
        <View style={StyleSheet.absoluteFill}>
          <CameraFeed
            aspectRatio={layout.aspectRatio}
            isLookEnabled={hasLook}
            onLookImage={handleLookImage}
          />
          <View
            style={[
              StyleSheet.absoluteFill,
              commonStyles.ignoresTouches,
              !isReady && styles.hidden,
            ]}
          >
            {/* A shaded frame is opaque, so the tint shows only while there is none. */}
            {hasLook && (
              <LinearGradient
                colors={LOOK_TINTS[look]}
                style={StyleSheet.absoluteFill}
              />
            )}
            <Canvas style={StyleSheet.absoluteFill}>
              <Picture picture={lookPicture} />
              <Picture picture={overlayPicture} />
            </Canvas>
          </View>
          {isReady && <OverlayDescription />}
        </View>
      </GestureDetector>
      {isReady && hasReadings && <BaselineButton layout={layout} />}
      {focusPoint && <FocusRing point={focusPoint} />}
      <ShutterDimmer />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    position: "absolute",
    alignSelf: "center",
    overflow: "hidden",
    backgroundColor: colors.card,
  },
  rounded: { borderRadius: sizes.radiusXl },
  hidden: { opacity: 0 },
});
