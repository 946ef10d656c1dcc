import { useEffect, useLayoutEffect, useMemo } from "react";
import { useFrameProcessor } from "react-native-vision-camera";
import { createAnalysisPipeline } from "./createAnalysisPipeline";
import { useLatestRef } from "./useLatestRef";

/** Returns the VisionCamera frame processor that serves the analysis props of CameraView. */
export function useAnalysis({ models, format, isFrontCamera }, props) {
  const { isActive, threshold, aspectRatio, isLookEnabled } = props;
  const videoRatio = format.videoHeight / format.videoWidth;
  const pipeline = useMemo(
    () => createAnalysisPipeline({ models, videoRatio, isFrontCamera }),
    [models, videoRatio, isFrontCamera],
  );

  useLayoutEffect(() => {
    pipeline.updateSettings({ threshold, aspectRatio, isLookEnabled });
  }, [pipeline, threshold, aspectRatio, isLookEnabled]);

  const propsRef = useLatestRef(props);
  useEffect(() => {
    if (!isActive) return undefined;
    return pipeline.subscribe({
      onPoseFrame: (poseFrame) => propsRef.current.onPoseFrame(poseFrame),
      onLookImage: (image) => propsRef.current.onLookImage(image),
      onError: (error) => propsRef.current.onError(error),
    });
  }, [pipeline, isActive, propsRef]);

  return useFrameProcessor(pipeline.processFrame, [pipeline]);
}
