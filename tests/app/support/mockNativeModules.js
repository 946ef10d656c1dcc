// Mocks of the native libraries that screens import directly. Everything else is an adapter.
jest.mock("expo-video", () => require("./fakeExpoVideo"));

jest.mock("expo-splash-screen", () => ({ hideAsync: jest.fn(async () => {}) }));

jest.mock("@/overlay/loadFontData", () => ({
  loadFontData: async () =>
    require("../../support/loadTestFontData").loadTestFontData(),
}));

// expo-router installs Reanimated's mock, whose shared values and animated styles last for one render.
jest.mock("react-native-reanimated/mock", () => {
  const { useState } = require("react");
  const reanimated = jest.requireActual("react-native-reanimated/mock");
  const createSharedValue = reanimated.useSharedValue;
  return {
    ...reanimated,
    useSharedValue: (initialValue) =>
      useState(() => createSharedValue(initialValue))[0],
    useAnimatedStyle(computeStyle) {
      const style = {};
      for (const name of Object.keys(computeStyle())) {
        const getValue = () => computeStyle()[name];
        Object.defineProperty(style, name, { enumerable: true, get: getValue });
      }
      return style;
    },
  };
});

// The test renderer has no layout. FlashList's own jestSetup.js refers to an export that 2.0.2 lacks.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 390, height: 700 };
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 160 }),
  };
});
