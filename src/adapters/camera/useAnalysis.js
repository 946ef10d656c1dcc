import { useEffect, useLayoutEffect } from "react";
import { useFrameProcessor } from "react-native-vision-camera";
import {
  getFrameWorklet,
  subscribeToAnalysis,
  updateAnalysisSettings,
} from "./analysisPipeline";
import { useLatestRef } from "./useLatestRef";

/** Returns the VisionCamera frame processor that serves the analysis props of CameraView. */
export function useAnalysis(format, isFrontCamera, props) {
  const { isActive, threshold, aspectRatio, isLookEnabled } = props;

  useLayoutEffect(() => {
    updateAnalysisSettings({ threshold, aspectRatio, isLookEnabled });
  }, [threshold, aspectRatio, isLookEnabled]);

  const propsRef = useLatestRef(props);
  useEffect(() => {
    if (!isActive) return undefined;
    return subscribeToAnalysis({
      onPoseFrame: (poseFrame) => propsRef.current.onPoseFrame(poseFrame),
      onLookImage: (image) => propsRef.current.onLookImage(image),
      onError: (error) => propsRef.current.onError(error),
    });
  }, [isActive, propsRef]);

  const videoRatio = format.videoHeight / format.videoWidth;
  const frameWorklet = getFrameWorklet(videoRatio, isFrontCamera);
  return useFrameProcessor(frameWorklet, [frameWorklet]);
}
