import "./fakes/installFakes";
import { act } from "@testing-library/react-native";
import { Platform } from "react-native";
import { BACK_DEVICE, FRONT_DEVICE } from "./fakes/cameraDevices";
import { fakeCamera } from "./fakes/visionCamera";
import { advanceTime, renderCameraView } from "./renderCameraView";

jest.useFakeTimers();

const emitError = (code) => act(async () => fakeCamera.view.emitError(code));

describe("format", () => {
  test("has 8-bit HD video, at 4:3 on iOS, and 4:3 photos of about 12 MP", async () => {
    await renderCameraView();
    expect(fakeCamera.view.props.format).toMatchObject(
      Platform.select({
        ios: {
          videoWidth: 1920,
          videoHeight: 1440,
          photoWidth: 4032,
          supportsVideoHdr: false,
        },
        android: { videoWidth: 1920, videoHeight: 1080, photoWidth: 4080 },
      }),
    );
  });

  test("has 1080p video on a camera without 1440p", async () => {
    const formats = BACK_DEVICE.formats.filter(
      (format) => format.videoHeight !== 1440,
    );
    fakeCamera.setDevices([{ ...BACK_DEVICE, formats }]);
    await renderCameraView();
    expect(fakeCamera.view.props.format.videoHeight).toBe(1080);
  });

  test("falls back to 720p without an error when the streams are refused", async () => {
    fakeCamera.maxVideoWidth = 1280;
    const { props } = await renderCameraView();
    expect(fakeCamera.view.props.format.videoHeight).toBe(720);
    expect(fakeCamera.view.hardware.isRunning).toBe(true);
    expect(props.onError).not.toHaveBeenCalled();
  });

  test("reports a camera error when 720p is refused too", async () => {
    fakeCamera.maxVideoWidth = 640;
    const { props } = await renderCameraView();
    expect(props.onError.mock.calls).toMatchObject([[{ code: "camera" }]]);
  });
});

describe("onReady", () => {
  test("reports zoom relative to the main lens", async () => {
    const { props } = await renderCameraView();
    expect(props.onReady.mock.calls).toEqual([
      [
        {
          hasTorch: true,
          minZoom: 0.5,
          maxZoom: 10,
          canFocus: true,
          canFlip: true,
        },
      ],
    ]);
  });

  test("reports the front camera after a flip", async () => {
    const { props, updateProps } = await renderCameraView();
    await updateProps({ facing: "front" });
    expect(props.onReady).toHaveBeenLastCalledWith({
      hasTorch: false,
      minZoom: 1,
      maxZoom: 4,
      canFocus: false,
      canFlip: true,
    });
  });

  test("is called again after a restart", async () => {
    const { props, updateProps } = await renderCameraView();
    await updateProps({ isActive: false });
    await updateProps({ isActive: true });
    expect(props.onReady).toHaveBeenCalledTimes(2);
  });

  test("reports that a phone with one camera cannot flip", async () => {
    fakeCamera.setDevices([FRONT_DEVICE]);
    const { props } = await renderCameraView();
    expect(props.onReady.mock.calls).toMatchObject([[{ canFlip: false }]]);
  });
});

describe("onError", () => {
  test("is not called for a device list that arrives late", async () => {
    fakeCamera.setDevices([]);
    const { props } = await renderCameraView();
    await advanceTime(1000);
    await act(async () => fakeCamera.setDevices([BACK_DEVICE]));
    await advanceTime(5000);
    expect(props.onError).not.toHaveBeenCalled();
  });

  test("reports no-camera when the device list stays empty", async () => {
    fakeCamera.setDevices([]);
    const { props } = await renderCameraView();
    await advanceTime(3000);
    expect(props.onError.mock.calls).toMatchObject([[{ code: "no-camera" }]]);
  });

  test("reports a fatal camera error", async () => {
    const { props } = await renderCameraView();
    await emitError("device/fatal-error");
    expect(props.onError).toHaveBeenCalledWith({
      code: "camera",
      message: "device/fatal-error: Native camera error",
    });
  });

  test("is not called when another app holds the microphone", async () => {
    const { props } = await renderCameraView();
    await emitError("session/audio-in-use-by-other-app");
    expect(props.onError).not.toHaveBeenCalled();
  });
});

describe("controls", () => {
  test("torch and zoom are restored after a restart", async () => {
    const { updateProps } = await renderCameraView({
      isTorchOn: true,
      zoom: 3,
    });
    await updateProps({ isActive: false });
    await updateProps({ isActive: true });
    expect(fakeCamera.view.hardware).toMatchObject({
      torch: "on",
      zoom: Platform.select({ ios: 6, android: 3 }),
    });
  });

  test("the torch is not requested from a camera without one", async () => {
    const { props, updateProps } = await renderCameraView({ isTorchOn: true });
    await updateProps({ facing: "front" });
    expect(props.onError).not.toHaveBeenCalled();
  });

  test("zoom is clamped to the range of the device", async () => {
    await renderCameraView({ facing: "front", zoom: 9 });
    expect(fakeCamera.view.hardware.zoom).toBe(4);
  });

  test("focusAt passes the point in view coordinates", async () => {
    const { camera } = await renderCameraView();
    await camera.focusAt({ x: 120, y: 300 });
    expect(fakeCamera.view.hardware.focusPoint).toEqual({ x: 120, y: 300 });
  });

  test("focusAt resolves on a fixed-focus camera", async () => {
    const { camera } = await renderCameraView({ facing: "front" });
    await expect(camera.focusAt({ x: 1, y: 1 })).resolves.toBeUndefined();
  });
});

test("captures get no location metadata", async () => {
  await renderCameraView();
  expect(fakeCamera.view.props.enableLocation).toBe(false);
});

test("front-camera photos and videos are mirrored and oriented like the preview", async () => {
  await renderCameraView({ facing: "front" });
  expect(fakeCamera.view.props).toMatchObject({
    isMirrored: true,
    outputOrientation: "preview",
  });
});
