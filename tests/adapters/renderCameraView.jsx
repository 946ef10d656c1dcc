import "./fakes/installFakes";
import { act, render } from "@testing-library/react-native";
import { createRef } from "react";
import adapters from "@/adapters/nativeAdapters";

const { CameraView } = adapters;

/** React renders only when act() returns, so time advances in steps of this length. */
const RENDER_INTERVAL_MS = 100;

/** Advances Jest's fake timers, and runs every task that is due on any simulated thread. */
export async function advanceTime(durationMs = 0) {
  const stepMs = Math.min(durationMs, RENDER_INTERVAL_MS);
  await act(() => jest.advanceTimersByTimeAsync(stepMs));
  if (durationMs > stepMs) await advanceTime(durationMs - stepMs);
}

/** Renders the phone's CameraView with mock callbacks and waits for the camera to start. */
export async function renderCameraView(initialProps) {
  const ref = createRef();
  const props = {
    isActive: true,
    facing: "back",
    isTorchOn: false,
    zoom: 1,
    isAudioEnabled: false,
    aspectRatio: 9 / 16,
    threshold: 0.5,
    isLookEnabled: false,
    onLookImage: jest.fn((image) => image.dispose()),
    onReady: jest.fn(),
    onPoseFrame: jest.fn(),
    onError: jest.fn(),
    ...initialProps,
  };
  const { rerender, unmount } = render(<CameraView ref={ref} {...props} />);
  await act(async () => {});

  async function updateProps(changes) {
    rerender(<CameraView ref={ref} {...Object.assign(props, changes)} />);
    await act(async () => {});
  }

  return { camera: ref.current, props, updateProps, unmount };
}
