import { __RNSkiaVideoPrivateAPI } from "@azzapp/react-native-skia-video";
import { Platform } from "react-native";

/**
 * The decoder and encoder behind skia-video's exportVideoComposition, which cannot be cancelled and
 * leaks them after an error. package.json pins the exact version.
 */
export const nativeVideo = __RNSkiaVideoPrivateAPI;

// A worklet thread is not attached to the JVM on Android, and has no autorelease pool on iOS.
const enterNativeScope = Platform.select({
  ios: nativeVideo.callInAutoreleasePool,
  android: nativeVideo.runWithJNIClassLoader,
});

/** Returns `callback()`, called in a scope that frees native temporaries when it ends. */
export function callInNativeScope(callback) {
  "worklet";
  let value;
  let failure = null;
  enterNativeScope(() => {
    // An exception would skip draining the pool on iOS, and lose its message in JNI on Android.
    try {
      value = callback();
    } catch (error) {
      failure = { error };
    }
  });
  if (failure) throw failure.error;
  return value;
}
