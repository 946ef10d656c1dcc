import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { JetBrainsMono_700Bold } from "@expo-google-fonts/jetbrains-mono/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { useCallback, useEffect } from "react";
import { useAsyncValue } from "./useAsyncValue";
import { useServices } from "./useServices";

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  JetBrainsMono_700Bold,
  ...Ionicons.font,
};

/** Holds the splash screen until fonts, settings and permissions have loaded or failed. Returns true after that. */
export function useLaunch() {
  const { launch } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { status } = useAsyncValue(useCallback(() => launch, [launch]));
  const isLaunched =
    status !== "loading" && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    if (isLaunched) hideAsync();
  }, [isLaunched]);

  return isLaunched;
}
