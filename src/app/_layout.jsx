import { Stack } from "expo-router";
import AppRoot from "@/components/common/AppRoot";
import ToastHost from "@/components/common/ToastHost";
import colors from "@/constants/colors";
import { useLaunch } from "@/hooks/useLaunch";
import { useSetting } from "@/hooks/useSetting";

export { default as ErrorBoundary } from "@/components/common/ErrorScreen";

// Keeps the camera beneath a deep link, so that Back always has a destination.
export const unstable_settings = { anchor: "index" };

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 the back swipe starts anywhere, where it would compete with the slider and the chart.
  fullScreenGestureEnabled: false,
  contentStyle: { backgroundColor: colors.background },
};

export default function RootLayout() {
  const isLaunched = useLaunch();
  const [isOnboarded] = useSetting("onboarded");
  if (!isLaunched) return null;

  return (
    <AppRoot>
      <Stack screenOptions={SCREEN_OPTIONS}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="index" />
          <Stack.Screen name="gallery/index" />
          <Stack.Screen name="gallery/[id]" />
          <Stack.Screen name="settings/index" />
          <Stack.Screen name="settings/language" />
          <Stack.Screen name="settings/about" />
          <Stack.Screen name="settings/licences" />
          <Stack.Screen name="+not-found" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </AppRoot>
  );
}
