import { useNavigation } from "expo-router";
import { useEffect } from "react";

/** While `onBack` is set, Android's back button calls it instead of leaving, and iOS's back swipe is off. */
export function useBackInterception(onBack) {
  const navigation = useNavigation();

  useEffect(() => {
    if (!onBack) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    const removeListener = navigation.addListener("beforeRemove", (event) => {
      if (event.data.action.type !== "GO_BACK") return;
      event.preventDefault();
      onBack();
    });
    return () => {
      removeListener();
      navigation.setOptions({ gestureEnabled: true });
    };
  }, [navigation, onBack]);
}
