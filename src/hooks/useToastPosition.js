import { usePathname } from "expo-router";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import sizes from "@/constants/sizes";
import { computePanelArea } from "@/overlay/geometry";
import {
  computeViewfinderLayout,
  TOP_BAR_HEIGHT,
} from "@/utils/viewfinderLayout";
import { useSetting } from "./useSetting";

const CAMERA_CONTROLS_HEIGHT = 186;

/** Places a toast below the header or, on the Camera, over the lock caption, where it hides no reading or control. */
export function useToastPosition() {
  const isCamera = usePathname() === "/";
  const safeArea = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [aspect] = useSetting("aspect");
  if (!isCamera) return { top: safeArea.top + TOP_BAR_HEIGHT + sizes.xs };

  const { frame, insets } = computeViewfinderLayout({
    aspect,
    width,
    height,
    safeAreaTop: safeArea.top,
    controlsHeight: safeArea.bottom + CAMERA_CONTROLS_HEIGHT,
  });
  const captionBottom =
    frame.top + computePanelArea({ ...frame, insets }).bottom;
  return { bottom: height - captionBottom - sizes.sm };
}
