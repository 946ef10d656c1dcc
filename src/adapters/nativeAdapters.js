import AsyncStorage from "@react-native-async-storage/async-storage";
import CameraView from "./camera/CameraView";
import { exportPhoto } from "./compositor/exportPhoto";
import { exportVideo } from "./compositor/exportVideo";
import { createVideoThumbnail } from "./compositor/createVideoThumbnail";
import { extractVideoFrame } from "./compositor/extractVideoFrame";
import * as files from "./files";
import * as haptics from "./haptics";
import * as keepAwake from "./keepAwake";
import * as lifecycle from "./lifecycle";
import * as permissions from "./permissions";
import * as photoLibrary from "./photoLibrary";
import * as sensors from "./sensors";
import * as sharing from "./sharing";
import * as system from "./system";

/** The iOS and Android implementation of docs/adapters.md. */
export default {
  CameraView,
  compositor: {
    exportPhoto,
    exportVideo,
    createVideoThumbnail,
    extractVideoFrame,
  },
  files,
  haptics,
  keepAwake,
  keyValueStore: AsyncStorage,
  lifecycle,
  permissions,
  photoLibrary,
  sensors,
  sharing,
  system,
};
