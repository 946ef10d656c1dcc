import { useSafeAreaInsets } from "react-native-safe-area-context";
import sizes from "@/constants/sizes";

/** Returns the padding of content that scrolls to the bottom edge: screen margins, clear of the home bar. */
export function useListPadding() {
  return {
    paddingHorizontal: sizes.lg,
    paddingBottom: useSafeAreaInsets().bottom + sizes.lg,
  };
}
