import "./mockNativeModules";
import "expo-router/testing-library";
import { installFakeClock } from "../../support/createServiceDriver";
import { videoPlayers } from "./fakeExpoVideo";

// React captures a stack for every element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

installFakeClock();

jest.spyOn(console, "error").mockImplementation(() => {});
jest.spyOn(console, "warn").mockImplementation(() => {});

beforeEach(() => {
  jest.clearAllMocks();
  videoPlayers.length = 0;
});

// React reports a render error, and the router an unhandled action, only on the console.
afterEach(() => {
  expect([...console.error.mock.calls, ...console.warn.mock.calls]).toEqual([]);
});
