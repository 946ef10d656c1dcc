import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { createStore } from "@/state/createStore";
import { POSE_REPLAYS, replayPoseFrames } from "../adapters/fakePoseSource";
import { startInference } from "../inference/startInference";
import { createContext, readImageData, readSkiaImage } from "../preview/pixels";
import { useOptions } from "../preview/useOptions";
import { createCaptureMethods } from "./createCaptureMethods";
import { drawScene } from "./scenes";
import { useScene } from "./useScene";

const DISPLAY_INTERVAL_MS = 40;
const LOOK_INTERVAL_MS = 200;
const MAX_ZOOM = 8;
const ERROR_CODES = {
  none: "no-camera",
  error: "camera",
  modelError: "model",
  frameError: "frame",
};
const STATES_WITH_FEED = ["working", "modelError", "frameError"];
const CANVAS_STYLE = {
  position: "absolute",
  width: "100%",
  height: "100%",
  objectFit: "cover",
};

const analysisContext = createContext(720, 960);

/** The PoseFrame that the camera delivered last, for end-to-end tests. */
export const latestPoseStore = createStore(null);

export default function PreviewCameraView({ ref, files, ...props }) {
  const { isActive, facing, zoom, isTorchOn, isLookEnabled } = props;
  const options = useOptions();
  const { camera, poses, dark, hasTorch, hasZoom, hasFrontCamera } = options;
  const hasFeed = isActive && STATES_WITH_FEED.includes(camera);
  const { scene, sceneError } = useScene(options.scene, hasFeed);
  const canvasRef = useRef(null);

  const drawFeed = useCallback(
    (context) => {
      if (!scene) return;
      drawScene(context, scene, { facing, zoom, isTorchOn, isDark: dark });
    },
    [scene, facing, zoom, isTorchOn, dark],
  );

  // Timers and ref methods read the current values here, so a prop change does not restart them.
  const latestRef = useRef(null);
  useLayoutEffect(() => {
    latestRef.current = { ...props, scene, drawFeed };
  });
  const [captureMethods] = useState(() =>
    createCaptureMethods(files, () => latestRef.current),
  );
  useImperativeHandle(ref, () => captureMethods, [captureMethods]);

  useEffect(() => {
    const context = canvasRef.current.getContext("2d");
    drawFeed(context);
    if (!scene?.isVideo) return;
    const intervalId = setInterval(drawFeed, DISPLAY_INTERVAL_MS, context);
    return () => clearInterval(intervalId);
  }, [scene, drawFeed]);

  useEffect(() => {
    if (!scene) return;
    latestRef.current.onReady({
      hasTorch: hasTorch && facing === "back",
      minZoom: 1,
      maxZoom: hasZoom ? MAX_ZOOM : 1,
      canFocus: true,
      canFlip: hasFrontCamera,
    });
  }, [scene, facing, hasTorch, hasZoom, hasFrontCamera]);

  useEffect(() => {
    const code = sceneError ? "camera" : ERROR_CODES[camera];
    const message = sceneError?.message ?? `option camera is "${camera}"`;
    if (code) latestRef.current.onError({ code, message });
  }, [scene, sceneError, camera]);

  useEffect(() => {
    if (!scene || camera !== "working") return;
    function onPoseFrame(poseFrame) {
      latestPoseStore.setState(poseFrame);
      latestRef.current.onPoseFrame(poseFrame);
    }
    function readInput() {
      const { threshold, aspectRatio } = latestRef.current;
      latestRef.current.drawFeed(analysisContext);
      return {
        imageData: readImageData(analysisContext),
        threshold,
        aspectRatio,
      };
    }
    const onError = (error) => latestRef.current.onError(error);
    return poses === "models"
      ? startInference({ readInput, onPoseFrame, onError })
      : replayPoseFrames(POSE_REPLAYS[poses], { onPoseFrame, isLooping: true });
  }, [scene, camera, poses, facing]);

  useEffect(() => {
    if (!scene || !isLookEnabled || camera === "frameError") return;
    const intervalId = setInterval(() => {
      latestRef.current.drawFeed(analysisContext);
      latestRef.current.onLookImage(readSkiaImage(analysisContext));
    }, LOOK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [scene, camera, isLookEnabled]);

  return (
    <canvas ref={canvasRef} width={1080} height={1440} style={CANVAS_STYLE} />
  );
}
