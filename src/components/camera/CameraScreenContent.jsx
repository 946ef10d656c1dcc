import { useEffect, useMemo } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Screen from "@/components/common/Screen";
import { useCameraFocus } from "@/hooks/useCameraFocus";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useServices } from "@/hooks/useServices";
import { useSetting } from "@/hooks/useSetting";
import commonStyles from "@/styles/common.styles";
import { computeViewfinderLayout } from "@/utils/viewfinderLayout";
import CameraControls from "./CameraControls";
import CameraStatus from "./CameraStatus";
import CameraTopBar from "./CameraTopBar";
import Viewfinder from "./Viewfinder";

export default function CameraScreenContent() {
  const { camera } = useServices();
  const [aspect] = useSetting("aspect");
  const safeAreaTop = useSafeAreaInsets().top;
  const [{ width, height }, handleScreenLayout] = useLayoutSize(
    useWindowDimensions(),
  );
  const [{ height: controlsHeight }, handleControlsLayout] = useLayoutSize();
  const layout = useMemo(
    () =>
      computeViewfinderLayout({
        aspect,
        width,
        height,
        safeAreaTop,
        controlsHeight,
      }),
    [aspect, width, height, safeAreaTop, controlsHeight],
  );

  useEffect(
    () => camera.setAspectRatio(layout.aspectRatio),
    [camera, layout.aspectRatio],
  );
  useCameraFocus();

  return (
    <Screen isFullBleed onLayout={handleScreenLayout}>
      <Viewfinder layout={layout} />
      <View
        style={[
          commonStyles.fill,
          commonStyles.passesTouches,
          { paddingTop: safeAreaTop },
        ]}
      >
        <CameraTopBar />
        <View style={[commonStyles.fill, commonStyles.passesTouches]}>
          <CameraStatus />
        </View>
        <CameraControls onLayout={handleControlsLayout} />
      </View>
    </Screen>
  );
}
