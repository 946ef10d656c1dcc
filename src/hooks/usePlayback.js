import { useEventListener } from "expo";
import { useNavigation } from "expo-router";
import { useVideoPlayer } from "expo-video";
import { useCallback, useEffect, useRef, useState } from "react";
import { createStore } from "@/state/createStore";

const TIME_UPDATE_INTERVAL_SECONDS = 0.1;

function configurePlayer(player) {
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  player.allowsExternalPlayback = false;
  player.loop = true;
}

/** Returns a player that is paused on blur and released on unmount, its position in milliseconds as a store, and `seekTo(timeMs)`. */
export function usePlayback(uri) {
  const player = useVideoPlayer(uri, configurePlayer);
  const [positionStore] = useState(() => createStore(0));
  const pendingSeekMs = useRef(null);
  const navigation = useNavigation();

  useEffect(
    () => navigation.addListener("blur", () => player.pause()),
    [navigation, player],
  );

  useEventListener(player, "timeUpdate", ({ currentTime }) => {
    if (pendingSeekMs.current === null)
      positionStore.setState(Math.round(currentTime * 1000));
  });

  // The player drops a seek that arrives before it is ready.
  useEventListener(player, "statusChange", ({ status }) => {
    if (status !== "readyToPlay" || pendingSeekMs.current === null) return;
    player.currentTime = pendingSeekMs.current / 1000;
    pendingSeekMs.current = null;
  });

  const seekTo = useCallback(
    (timeMs) => {
      positionStore.setState(timeMs);
      // `status` changes before its event arrives, so an older seek may still be pending here.
      const isReady = player.status === "readyToPlay";
      pendingSeekMs.current = isReady ? null : timeMs;
      if (isReady) player.currentTime = timeMs / 1000;
    },
    [player, positionStore],
  );

  return { player, positionStore, seekTo };
}
