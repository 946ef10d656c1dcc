import { useEffect, useImperativeHandle, useMemo } from "react";
import { View } from "react-native";

/** Every player that was created, oldest first. */
export const videoPlayers = [];

/** Like the native player, it starts loading, drops a seek until it is ready, and throws after release. */
class FakeVideoPlayer {
  status = "loading";
  playing = false;
  allowsExternalPlayback = true;
  timeUpdateEventInterval = 0;
  isReleased = false;
  positionSeconds = 0;
  subscriptions = new Set();

  constructor(uri) {
    this.uri = uri;
  }

  get currentTime() {
    this.assertNotReleased();
    return this.positionSeconds;
  }

  set currentTime(seconds) {
    this.assertNotReleased();
    if (this.status === "readyToPlay") this.positionSeconds = seconds;
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  release() {
    this.isReleased = true;
    this.playing = false;
  }

  addListener(eventName, listener) {
    const subscription = { eventName, listener };
    this.subscriptions.add(subscription);
    return { remove: () => this.subscriptions.delete(subscription) };
  }

  // The members below are not part of expo-video's interface.

  assertNotReleased() {
    if (this.isReleased) throw new Error(`player of ${this.uri} is released`);
  }

  emitEvent(eventName, payload) {
    for (const subscription of this.subscriptions)
      if (subscription.eventName === eventName) subscription.listener(payload);
  }

  setPlaying(isPlaying) {
    this.assertNotReleased();
    this.playing = isPlaying;
    queueMicrotask(() => this.emitEvent("playingChange", { isPlaying }));
  }

  /** The property changes at once; the event reaches JavaScript later. */
  setStatus(status) {
    this.status = status;
    queueMicrotask(() => this.emitEvent("statusChange", { status }));
  }

  advancePlayback(currentTime) {
    this.positionSeconds = currentTime;
    if (this.timeUpdateEventInterval > 0)
      this.emitEvent("timeUpdate", { currentTime });
  }
}

export function useVideoPlayer(uri, configurePlayer) {
  const player = useMemo(() => {
    const created = new FakeVideoPlayer(uri);
    configurePlayer(created);
    videoPlayers.push(created);
    return created;
  }, [uri, configurePlayer]);
  useEffect(() => () => player.release(), [player]);
  return player;
}

export function VideoView({ ref, nativeControls, onFullscreenEnter }) {
  useImperativeHandle(ref, () => ({
    enterFullscreen: async () => onFullscreenEnter(),
  }));
  return <View testID="video-view" nativeControls={nativeControls} />;
}
