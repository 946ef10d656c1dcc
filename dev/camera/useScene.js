import { useEffect, useState } from "react";
import { openScene } from "./scenes";

const CLOSED_STATE = { scene: null, sceneError: null };

/** Keeps the scene `sceneName` open while `isEnabled`. `scene` is null until it has opened. */
export function useScene(sceneName, isEnabled) {
  const [state, setState] = useState(CLOSED_STATE);

  useEffect(() => {
    if (!isEnabled) return;
    let isCurrent = true;
    const statePromise = openScene(sceneName).then(
      (scene) => ({ scene, sceneError: null }),
      (sceneError) => ({ scene: null, sceneError }),
    );
    statePromise.then((nextState) => isCurrent && setState(nextState));
    return () => {
      isCurrent = false;
      setState(CLOSED_STATE);
      statePromise.then(({ scene }) => scene?.close());
    };
  }, [sceneName, isEnabled]);

  return state;
}
