const { availableParallelism } = require("node:os");

const MAX_WORKER_COUNT = 4;

const sharedConfig = {
  roots: ["<rootDir>/tests"],
  testEnvironment: "./tests/support/canvasKitEnvironment.js",
  setupFilesAfterEnv: [
    "@shopify/react-native-skia/jestSetup.js",
    "./tests/support/setup.js",
  ],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify|mediabunny))",
  ],
};

const routeConfig = {
  ...sharedConfig,
  testMatch: ["**/tests/app/**/*.test.{js,jsx}"],
  // Defaults of jest.useFakeTimers(), which expo-router's renderRouter calls without options.
  fakeTimers: { doNotFake: ["nextTick", "queueMicrotask"] },
  setupFilesAfterEnv: [
    ...sharedConfig.setupFilesAfterEnv,
    "./tests/app/support/setup.js",
  ],
};

// Only adapters and routes depend on the platform; the other tests run once.
module.exports = {
  testTimeout: 60000,
  // The default leaves one core idle, which doubles the run time on two cores.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  projects: [
    {
      ...sharedConfig,
      preset: "jest-expo/ios",
      testMatch: ["**/*.test.{js,jsx}", "!**/tests/app/**"],
    },
    {
      ...sharedConfig,
      preset: "jest-expo/android",
      testMatch: ["**/tests/adapters/**/*.test.{js,jsx}"],
    },
    { ...routeConfig, preset: "jest-expo/ios" },
    { ...routeConfig, preset: "jest-expo/android" },
  ],
};
