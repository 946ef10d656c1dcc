import { Asset } from "expo-asset";
import { loadSceneFile } from "../preview/sceneFile";

const SENSOR_RATIO = 3 / 4;
const FULL_VIEW = { centerX: 0.5, centerY: 0.5, scale: 1 };
const CLOSE_UP_VIEW = { centerX: 0.528, centerY: 0.33, scale: 4.5 };
const SCENE_ASSETS = {
  "hallway-one-person": require("../scenes/hallway-one-person.jpg"),
  "room-two-people": require("../scenes/room-two-people.jpg"),
  "room-coat-stand": require("../scenes/room-coat-stand.jpg"),
  "hallway-empty": require("../scenes/hallway-empty.jpg"),
  "close-up": require("../scenes/hallway-one-person.jpg"),
};

async function openPicture(blob) {
  const image = await createImageBitmap(blob);
  const { width, height } = image;
  return { image, width, height, isVideo: false, close() {} };
}

async function openVideo(sourceProperties, releaseSource) {
  const video = document.createElement("video");
  Object.assign(video, { muted: true, loop: true }, sourceProperties);
  await video.play();
  return {
    image: video,
    width: video.videoWidth,
    height: video.videoHeight,
    isVideo: true,
    close() {
      video.pause();
      releaseSource();
    },
  };
}

async function openMedia(sceneName) {
  if (sceneName === "webcam") {
    const stream = await navigator.mediaDevices.getUserMedia({
      video: { height: { ideal: 1080 } },
    });
    return openVideo({ srcObject: stream }, () =>
      stream.getTracks().forEach((track) => track.stop()),
    );
  }
  if (sceneName === "file") {
    const file = await loadSceneFile();
    if (!file.type.startsWith("video/")) return openPicture(file);
    const src = URL.createObjectURL(file);
    return openVideo({ src }, () => URL.revokeObjectURL(src));
  }
  const response = await fetch(Asset.fromModule(SCENE_ASSETS[sceneName]).uri);
  return openPicture(await response.blob());
}

/** Opens a scene. The sensor is the largest centred 3:4 area of its picture or video. */
export async function openScene(sceneName) {
  const media = await openMedia(sceneName);
  const sensorWidth = Math.min(media.width, media.height * SENSOR_RATIO);
  return {
    ...media,
    sensorWidth: Math.round(sensorWidth),
    sensorHeight: Math.round(sensorWidth / SENSOR_RATIO),
    view: sceneName === "close-up" ? CLOSE_UP_VIEW : FULL_VIEW,
  };
}

function getFilter({ isDark, isTorchOn }) {
  if (isDark) return isTorchOn ? "brightness(0.8)" : "brightness(0.06)";
  return isTorchOn ? "brightness(1.35)" : "none";
}

/** Fills the 3:4 canvas of `context` with what the camera sees of `scene`. */
export function drawScene(context, scene, { facing, zoom, isDark, isTorchOn }) {
  const { width, height } = context.canvas;
  const { centerX, centerY } = scene.view;
  const scale = (width / scene.sensorWidth) * scene.view.scale * zoom;
  context.save();
  context.filter = getFilter({ isDark, isTorchOn });
  context.translate(width / 2, height / 2);
  context.scale(facing === "front" ? -scale : scale, scale);
  context.drawImage(
    scene.image,
    -centerX * scene.width,
    -centerY * scene.height,
  );
  context.restore();
}
