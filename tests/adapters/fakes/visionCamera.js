// A fake of react-native-vision-camera.
import { Component, useMemo, useSyncExternalStore } from "react";
import { Platform } from "react-native";
import { FAKE_JPEG } from "../../../dev/adapters/fakeMedia";
import { BACK_DEVICE, FRONT_DEVICE } from "./cameraDevices";
import { Recorder, writePhoto } from "./cameraOutputs";
import { getPermissionStatus, requestPermission } from "./permissionStore";
import { mirrorImage, rotateImage } from "./pixels";
import { createRuntime } from "./workletRuntime";

const IS_ANDROID = Platform.OS === "android";

/** Clockwise degrees by which a buffer of each orientation is turned from upright. */
const BUFFER_ROTATIONS = {
  portrait: 0,
  "landscape-left": 90,
  "portrait-upside-down": 180,
  "landscape-right": 270,
};

const cameraRuntime = createRuntime("camera", { usesProxies: true });
const deviceListeners = new Set();

/** `view` is the mounted Camera. A format wider than `maxVideoWidth` fails to configure. */
export const fakeCamera = {
  setDevices(devices) {
    fakeCamera.devices = devices;
    deviceListeners.forEach((listener) => listener());
  },
};

export class Camera extends Component {
  static getCameraPermissionStatus = () => getPermissionStatus("camera");
  static getMicrophonePermissionStatus = () =>
    getPermissionStatus("microphone");
  static requestCameraPermission = () => requestPermission("camera");
  static requestMicrophonePermission = () => requestPermission("microphone");

  /** The state of the hardware, which can differ from the props. */
  hardware = { isRunning: false, torch: "off", zoom: 1, focusPoint: null };
  recorder = new Recorder();
  appliedProps = {};

  componentDidMount() {
    fakeCamera.view = this;
    this.componentDidUpdate();
  }
  componentDidUpdate() {
    Promise.resolve().then(() => this.applyProps());
  }
  componentWillUnmount() {
    fakeCamera.view = null;
  }
  render() {
    return null;
  }

  applyProps() {
    const { props, appliedProps, hardware, recorder } = this;
    const hasChanged = (name) => props[name] !== appliedProps[name];
    this.appliedProps = props;
    if (props.format.videoWidth > fakeCamera.maxVideoWidth) {
      this.emitError(IS_ANDROID ? "unknown/unknown" : "format/invalid-format");
      return;
    }
    if (props.torch === "on" && !props.device.hasTorch)
      this.emitError("device/flash-unavailable");
    if (hasChanged("audio"))
      recorder.audioEnabledAtMs = props.audio ? Date.now() : null;
    if (hasChanged("device")) props.onInitialized();

    // CameraX resets torch and zoom when it closes, and ignores them until it has opened.
    if (!props.isActive)
      Object.assign(hardware, { torch: "off" }, IS_ANDROID && { zoom: 1 });
    else if (
      !IS_ANDROID ||
      (hardware.isRunning && ["device", "torch", "zoom"].some(hasChanged))
    ) {
      Object.assign(hardware, { torch: props.torch, zoom: props.zoom });
    }

    if (!hasChanged("isActive")) return;
    hardware.isRunning = props.isActive;
    // Android's observer is paused with the camera, so it does not report the stop.
    if (props.isActive) props.onStarted();
    else if (!IS_ANDROID) props.onStopped();
  }

  emitError(code) {
    this.props.onError({ code, message: "Native camera error" });
  }

  /** Delivers the upright RGBA image `scene` to the frame processor as the sensor would. */
  emitFrame(scene, orientation = "landscape-right") {
    const { frameProcessor, isMirrored, pixelFormat, enableBufferCompression } =
      this.props;
    if (pixelFormat !== "yuv" || enableBufferCompression)
      throw new Error("Unsupported buffer format");
    const image = isMirrored && !IS_ANDROID ? mirrorImage(scene) : scene;
    const frame = {
      ...rotateImage(image, BUFFER_ROTATIONS[orientation]),
      orientation,
    };
    cameraRuntime.runTask(() => frameProcessor.processFrame(frame));
  }

  /** Records a condition that terminates the process, which no `catch` can hide. */
  crashUnless(condition, reason) {
    if (condition) return;
    fakeCamera.crashReasons.push(reason);
    throw new Error(reason);
  }
  assertMounted() {
    this.crashUnless(fakeCamera.view === this, "Call to an unmounted camera");
  }

  async takePhoto({ path }) {
    this.assertMounted();
    this.crashUnless(this.hardware.isRunning, "Photo on a stopped session");
    return writePhoto(path, fakeCamera.photoBytes);
  }
  startRecording(options) {
    this.assertMounted();
    this.recorder.start(options);
  }
  async stopRecording() {
    this.assertMounted();
    await this.recorder.stop();
  }
  async focus(point) {
    this.assertMounted();
    if (!this.props.device.supportsFocus)
      throw new Error("Focus is not supported");
    this.hardware.focusPoint = point;
  }
}

function subscribeToDevices(listener) {
  deviceListeners.add(listener);
  return () => deviceListeners.delete(listener);
}

export function useCameraDevices() {
  return useSyncExternalStore(subscribeToDevices, () => fakeCamera.devices);
}

export function getCameraDevice(devices, position) {
  return devices.find((device) => device.position === position);
}

export function useFrameProcessor(worklet) {
  return useMemo(
    () => ({ processFrame: cameraRuntime.importValue(worklet) }),
    [worklet],
  );
}

export function resetCamera() {
  Object.assign(fakeCamera, {
    view: null,
    devices: [BACK_DEVICE, FRONT_DEVICE],
    maxVideoWidth: Infinity,
    photoBytes: FAKE_JPEG,
    crashReasons: [],
  });
}
