import { Platform } from "react-native";

// CameraX reopens the camera after the first; after the others iOS records without sound.
const RECOVERABLE_CODES = [
  "session/recoverable-error",
  "session/audio-in-use-by-other-app",
  "session/audio-session-failed-to-activate",
  "device/microphone-unavailable",
  "permission/microphone-permission-denied",
];

// VisionCamera reports CameraX's "No supported surface combination" as unknown.
const STREAM_CONFIGURATION_CODES = Platform.select({
  ios: ["format/invalid-format", "device/pixel-format-not-supported"],
  android: ["session/invalid-output-configuration", "unknown/unknown"],
});

/** Returns `recoverable`, `recording`, `configuration` or `fatal` for a VisionCamera runtime error. */
export function classifyError({ code }) {
  if (RECOVERABLE_CODES.includes(code)) return "recoverable";
  if (STREAM_CONFIGURATION_CODES.includes(code)) return "configuration";
  return code.startsWith("capture/") ? "recording" : "fatal";
}
