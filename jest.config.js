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

// Only adapters and routes depend on the platform; the other tests run once.
module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...sharedConfig,
      preset: "jest-expo/ios",
      testMatch: ["**/*.test.{js,jsx}"],
    },
    {
      ...sharedConfig,
      preset: "jest-expo/android",
      testMatch: ["**/tests/{adapters,app}/**/*.test.{js,jsx}"],
    },
  ],
};
