// Starts Expo's web server on this directory. Extra arguments, such as --port, are passed on.
const { spawn } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const OFFLINE_ENVIRONMENT = {
  BROWSER: "none",
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  EXPO_UNSTABLE_BONJOUR: "0",
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** LiteRT.js loads its runtime by URL, so the files must be in the directory that Expo serves. */
function copyLiteRtRuntime() {
  const packagePath = require.resolve("@litertjs/core/package.json");
  fs.cpSync(
    path.join(path.dirname(packagePath), "wasm"),
    path.join(__dirname, "public", "dist", "litert"),
    { recursive: true, filter: isCopyNeeded },
  );
}

// An identical file is not rewritten, because a second server may be sending it.
function isCopyNeeded(sourcePath, targetPath) {
  return (
    !fs.statSync(targetPath, { throwIfNoEntry: false })?.isFile() ||
    !fs.readFileSync(sourcePath).equals(fs.readFileSync(targetPath))
  );
}

copyLiteRtRuntime();
const expoArguments = ["start", __dirname, "--web", ...process.argv.slice(2)];
const server = spawn(
  process.execPath,
  [require.resolve("expo/bin/cli"), ...expoArguments],
  { stdio: "inherit", env: { ...process.env, ...OFFLINE_ENVIRONMENT } },
);
server.on("exit", (exitCode) => process.exit(exitCode ?? 1));
for (const signal of ["SIGINT", "SIGTERM"]) {
  process.on(signal, () => server.kill(signal));
}
