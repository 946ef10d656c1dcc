import { useEffect, useImperativeHandle, useLayoutEffect } from "react";
import { View } from "react-native";
import { createStore } from "@/state/createStore";
import { createFakeMp4, FAKE_JPEG } from "./fakeMedia";
import { replayPoseFrames } from "./fakePoseSource";

const DEFAULT_CAPABILITIES = {
  hasTorch: true,
  minZoom: 1,
  maxZoom: 8,
  canFocus: true,
  canFlip: true,
};
// An mdat box without a moov box: the content of a recording that was never finalised.
const UNFINALISED_MP4 = Uint8Array.of(0, 0, 0, 8, 0x6d, 0x64, 0x61, 0x74);

/**
 * Returns a `CameraView`, its ref methods, which also work without rendering, and controls for tests.
 * `videoFormat` is passed to createFakeMp4. With `isAutoReady` false, only emitReady calls onReady.
 */
export function createFakeCamera({
  files,
  system,
  capabilities,
  videoFormat,
  isAutoReady = true,
}) {
  const propsStore = createStore({ isAudioEnabled: false });
  const getProps = propsStore.getState;
  const focusPoints = [];
  let fileCount = 0;
  let recording = null;

  const emitReady = () =>
    getProps().onReady({ ...DEFAULT_CAPABILITIES, ...capabilities });

  const refMethods = {
    async takePhoto(directoryPath) {
      const path = `${directoryPath}/camera-${++fileCount}.jpg`;
      files.writeBytes(path, FAKE_JPEG);
      return path;
    },
    async recordVideo(directoryPath) {
      if (recording) throw new Error("a recording is already in progress");
      const path = `${directoryPath}/camera-${++fileCount}.mp4`;
      const hasAudio = getProps().isAudioEnabled;
      const startedAtMs = system.getTimeMs();
      files.writeBytes(path, UNFINALISED_MP4);
      const stoppedAtMs = await new Promise((resolve, reject) => {
        recording = { resolve, reject };
      });
      const durationMs = stoppedAtMs - startedAtMs;
      const mp4 = await createFakeMp4({ ...videoFormat, durationMs, hasAudio });
      files.writeBytes(path, mp4);
      return { path, durationMs, stoppedAtMs };
    },
    async stopRecording() {
      recording?.resolve(system.getTimeMs());
      recording = null;
    },
    async focusAt(point) {
      focusPoints.push(point);
    },
  };

  function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => refMethods, []);
    useLayoutEffect(() => propsStore.setState(props));
    useEffect(() => {
      if (props.isActive && isAutoReady) emitReady();
    }, [props.isActive, props.facing]);
    return <View testID="camera-view" />;
  }

  return {
    CameraView,
    ...refMethods,

    focusPoints,
    getProps,
    /** Sets props such as isAudioEnabled in a test that does not render CameraView. */
    setProps: propsStore.mergeState,
    isRecording: () => recording !== null,
    emitReady,
    emitError: (code, message = `injected ${code} error`) =>
      getProps().onError({ code, message }),
    emitPoseFrame: (poseFrame) =>
      getProps().onPoseFrame({ ...poseFrame, t: system.getTimeMs() }),
    replayPoseFrames: (poseFrames, { isLooping } = {}) =>
      replayPoseFrames(poseFrames, {
        isLooping,
        getTimeMs: system.getTimeMs,
        onPoseFrame: (poseFrame) => getProps().onPoseFrame(poseFrame),
      }),
    failRecording(error) {
      recording.reject(error);
      recording = null;
    },
  };
}
