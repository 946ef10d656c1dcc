import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { DeviceEventEmitter, Platform } from "react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import { performAction } from "./renderApp";

export function getButton(name) {
  return screen.getByRole("button", { name });
}

export function queryButton(name) {
  return screen.queryByRole("button", { name });
}

export function getHeader(name) {
  return screen.getByRole("header", { name });
}

export function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  return performAction(() => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl("button", name);
}

/** Delivers one press per element before React renders, as a busy JavaScript thread receives them. */
export function pressInOneBatch(elements) {
  return performAction(() =>
    elements.forEach((element) => fireEvent.press(element)),
  );
}

export function doublePressButton(name) {
  return pressInOneBatch([getButton(name), getButton(name)]);
}

export function typeText(label, text) {
  const input = screen.getByLabelText(label);
  return performAction(() => fireEvent.changeText(input, text));
}

/** Presses Android's back button. iOS has none, so there it dispatches the same navigation action. */
export function emitSystemBack() {
  if (Platform.OS === "android") DeviceEventEmitter.emit("hardwareBackPress");
  else if (router.canGoBack()) router.back();
}

export function pressSystemBack() {
  return performAction(emitSystemBack);
}

/** Performs a screen reader's "increment" or "decrement" action. */
export function adjustControl(element, actionName) {
  return performAction(() =>
    fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } }),
  );
}

export function setLayout(element, size) {
  const nativeEvent = { layout: { x: 0, y: 0, ...size } };
  return performAction(() => fireEvent(element, "layout", { nativeEvent }));
}

/** Sends `events` to the "Pan", "Tap" or "Pinch" gesture of the GestureDetector around `element`. */
export function performGesture(element, gestureType, events) {
  let detector = element;
  while (detector.type !== GestureDetector) detector = detector.parent;
  const gesture = detector.props.gesture
    .toGestureArray()
    .find(({ handlerName }) => handlerName === `${gestureType}GestureHandler`);
  const activeEvents = events.map((event) => ({
    ...event,
    state: State.ACTIVE,
  }));
  return performAction(() => fireGestureHandler(gesture, activeEvents));
}

/** Scrolls the vertical list around `element`, whose viewport is 700 high, to the end of `contentHeight`. */
export async function scrollList(element, contentHeight) {
  let list = element;
  while (list.type !== "RCTScrollView") list = list.parent;
  const layoutMeasurement = { width: 390, height: 700 };
  const nativeEvent = {
    layoutMeasurement,
    contentSize: { width: 390, height: contentHeight },
    contentOffset: { x: 0, y: contentHeight - 700 },
  };
  await setLayout(list, layoutMeasurement);
  // FlatList updates its rendered rows 50 ms after each event.
  await performAction(
    () => fireEvent(list, "contentSizeChange", 390, contentHeight),
    100,
  );
  await performAction(() => fireEvent.scroll(list, { nativeEvent }), 100);
}
