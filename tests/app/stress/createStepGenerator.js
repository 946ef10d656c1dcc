import { fireEvent, screen } from "@testing-library/react-native";
import { POSE_REPLAYS } from "../../../dev/adapters/fakePoseSource";
import { videoPlayers } from "../support/fakeExpoVideo";
import { emitSystemBack } from "../support/interactions";

const CONTROL_ROLES = /^(button|link|switch|radio|checkbox)$/;
const PERMISSION_NAMES = ["camera", "microphone", "photoLibrary"];
const TITLES = ["", "Hall", "../👻", "a".repeat(61)];

function describeControl(control) {
  const texts = control
    .findAllByType("Text")
    .map((text) => text.props.children);
  return control.props.accessibilityLabel ?? texts.flat().join(" ").trim();
}

/** Returns `performStep()`, which makes one random input to `app` and returns its description. */
export function createStepGenerator(app, { getRandom, setFailureRate }) {
  const pickItem = (items) => items[Math.floor(getRandom() * items.length)];

  // The role is drawn first, so that the thirty languages are no likelier than the Back button.
  function pickControl(controls) {
    const role = pickItem(["button", "button", "link", "checkbox", "any"]);
    const matches = controls.filter(
      ({ props }) => props.accessibilityRole === role,
    );
    return pickItem(matches.length > 0 ? matches : controls);
  }

  function fireOnControls(eventName, { controlCount = 1, repeatCount = 1 }) {
    const controls = screen.queryAllByRole(CONTROL_ROLES, { disabled: false });
    if (controls.length === 0)
      throw new Error(`no enabled control at pathname=${app.getPathname()}`);
    return Array.from({ length: controlCount }, () => {
      const control = pickControl(controls);
      for (let count = 0; count < repeatCount; count++)
        fireEvent(control, eventName);
      return describeControl(control);
    }).join(" + ");
  }

  function setPermissions(names, status) {
    app.lifecycle.setActive(false);
    names.forEach((name) => app.permissions.setStatus(name, status));
    return names.join();
  }

  /** Maps each step's name to its weight and its function. */
  const steps = {
    tap: [60, () => fireOnControls("press", {})],
    doubleTap: [15, () => fireOnControls("press", { repeatCount: 2 })],
    tapTwoControls: [10, () => fireOnControls("press", { controlCount: 2 })],
    longPress: [3, () => fireOnControls("longPress", {})],
    goBack: [5, emitSystemBack],
    typeTitle: [
      3,
      () => {
        const input = screen.queryByLabelText("Title");
        if (input) fireEvent.changeText(input, pickItem(TITLES));
      },
    ],
    enterBackground: [3, () => app.lifecycle.setActive(false)],
    revokePermission: [
      1,
      () => setPermissions([pickItem(PERMISSION_NAMES)], "denied"),
    ],
    grantPermissions: [3, () => setPermissions(PERMISSION_NAMES, "granted")],
    failCamera: [
      1,
      () =>
        app.camera.emitError(
          pickItem(["camera", "no-camera", "model", "frame"]),
        ),
    ],
    failRecorder: [
      1,
      () => {
        if (app.camera.isRecording())
          app.camera.failRecording(new Error("capture/recorder-error"));
      },
    ],
    emitLock: [3, () => POSE_REPLAYS.lock.forEach(app.camera.emitPoseFrame)],
    loadVideo: [2, () => videoPlayers.at(-1)?.setStatus("readyToPlay")],
    fillDisk: [1, () => app.files.setFreeBytes(0)],
    failStorage: [2, () => setFailureRate(pickItem([0.05, 0.3, 1]))],
    restoreStorage: [
      8,
      () => {
        app.files.setFreeBytes(1e10);
        setFailureRate(0);
      },
    ],
  };
  const weightedNames = Object.entries(steps).flatMap(([name, [weight]]) =>
    Array(weight).fill(name),
  );

  return function performStep() {
    if (!app.lifecycle.isActive()) {
      app.lifecycle.setActive(true);
      return "enterForeground";
    }
    // Licences is a long list of buttons that change nothing.
    const name =
      app.getPathname() === "/settings/licences"
        ? "goBack"
        : pickItem(weightedNames);
    const [, runStep] = steps[name];
    return `${name} ${runStep() ?? ""}`;
  };
}
