import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { videoPlayers } from "./support/fakeExpoVideo";
import {
  adjustControl,
  getButton,
  performGesture,
  pressButton,
  pressControl,
  setLayout,
} from "./support/interactions";
import { performAction } from "./support/renderApp";
import {
  capturePhoto,
  captureVideo,
  captureVideoWithoutLocks,
  renderDetail,
} from "./support/storedCaptures";

const getChart = () =>
  screen.getByRole("adjustable", { name: "FORM and EMF over time" });

const getTransform = (element) =>
  StyleSheet.flatten(element.props.style)?.transform;

async function renderPlayer(status = "readyToPlay") {
  await renderDetail(captureVideo);
  const [player] = videoPlayers;
  await performAction(() => player.setStatus(status));
  return player;
}

describe("player", () => {
  test("Play and Pause control it", async () => {
    const player = await renderPlayer();
    await pressButton("Play");
    expect(player.playing).toBe(true);
    await pressButton("Pause");
    expect(player.playing).toBe(false);
  });

  test("the clock follows playback", async () => {
    const player = await renderPlayer();
    await performAction(() => player.advancePlayback(2.5));
    expect(screen.getByText("0:02 / 0:06")).toBeVisible();
  });

  test("full screen has the native controls", async () => {
    await renderPlayer();
    await pressButton("Full screen");
    expect(screen.getByTestId("video-view")).toHaveProp("nativeControls", true);
  });

  test("external playback is off", async () => {
    expect((await renderPlayer()).allowsExternalPlayback).toBe(false);
  });

  test("a playback error is shown", async () => {
    await renderPlayer("error");
    expect(
      screen.getByText("Couldn’t read this part of the capture."),
    ).toBeVisible();
  });

  test("leaving releases it", async () => {
    const player = await renderPlayer();
    await pressButton("Back");
    expect(player.isReleased).toBe(true);
  });

  test("a screen that covers it pauses it", async () => {
    const player = await renderPlayer();
    await pressButton("Play");
    await performAction(() => router.navigate("/settings/about"));
    expect(player.playing).toBe(false);
  });
});

describe("seeking", () => {
  test("the strongest lock is first and seeks to its start", async () => {
    const player = await renderPlayer();
    const [firstLock] = screen.getAllByRole("button", { name: /^Lock at/ });
    await pressButton(firstLock.props.accessibilityLabel);
    expect(player.currentTime).toBe(4.1);
  });

  test("a seek is held until readyToPlay", async () => {
    const player = await renderPlayer("loading");
    await pressButton(/^Lock at 0:01/);
    await performAction(() => player.setStatus("readyToPlay"));
    expect(player.currentTime).toBe(1.1);
  });

  test("a held seek does not override a later one", async () => {
    const player = await renderPlayer("loading");
    await pressButton(/^Lock at 0:01/);
    const laterLock = getButton(/^Lock at 0:04/);
    await performAction(() => {
      player.setStatus("readyToPlay");
      fireEvent.press(laterLock);
    });
    expect(player.currentTime).toBe(4.1);
  });

  test.each([
    ["Tap", [{ x: 150 }], 3],
    ["Pan", [{ x: 0 }, { x: 50 }, { x: 250 }], 5],
  ])(
    "a %s over %j on a chart of width 300 seeks to %d s",
    async (type, events, expected) => {
      const player = await renderPlayer();
      await setLayout(getChart(), { width: 300, height: 60 });
      await performGesture(getChart(), type, events);
      expect(player.currentTime).toBe(expected);
    },
  );

  test("a screen reader steps through the chart", async () => {
    const player = await renderPlayer();
    await adjustControl(getChart(), "increment");
    expect(player.currentTime).toBe(0.3);
  });

  test("a log row seeks to its event", async () => {
    const player = await renderPlayer();
    await pressControl("radio", "Marks");
    await pressButton(/You marked this moment/);
    expect(player.currentTime).toBe(3);
  });
});

test("a video without locks says so", async () => {
  await renderDetail(captureVideoWithoutLocks);
  expect(screen.getByText("No locks in this clip")).toBeVisible();
});

describe("photo viewer", () => {
  test("a photo shows the lock reason at its moment", async () => {
    await renderDetail(capturePhoto);
    expect(screen.getByRole("image", { name: "Coat" })).toBeVisible();
    expect(screen.getByText(/^17\/17 joints ≥ 50%/)).toBeVisible();
  });

  test.each([
    ["Pinch", [{ scale: 1 }, { scale: 2 }], 2],
    ["Tap", [{ x: 100, y: 100 }], 3],
  ])("its %s gesture over %j zooms to %d", async (type, events, scale) => {
    await renderDetail(capturePhoto);
    const viewer = screen.getByRole("image", { name: "Coat" });
    await performGesture(viewer, type, events);
    const [zoomedView] = viewer.findAll(getTransform);
    expect(getTransform(zoomedView)).toContainEqual({ scale });
  });
});
