const { spawnSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const PROJECT_ROOT = path.join(__dirname, "../..");
// On Linux, the Hermes compiler is published for x86-64 only.
const HAS_HERMES_COMPILER =
  process.platform !== "linux" || process.arch === "x64";
const PREBUILD_INPUTS = [
  "app.config.js",
  "app.json",
  "assets/images",
  "package.json",
  "plugins",
  "src/i18n/prompts",
];

function runExpoScript(scriptName, args, workingDirectory) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve(`expo/bin/${scriptName}`), ...args],
    {
      cwd: workingDirectory,
      encoding: "utf8",
      maxBuffer: Infinity,
      env: {
        ...process.env,
        CI: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_OFFLINE: "1",
      },
    },
  );
  if (status === 0) return stdout;
  throw new Error(
    `expo ${args.join(" ")} exited with status=${status}\n${stdout}${stderr}`,
  );
}

/** Generates android/ and ios/ in a copy of the project, because prebuild also edits package.json. */
function prebuildProjects(outputDirectory) {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_ROOT, "node_modules"),
    path.join(outputDirectory, "node_modules"),
    "junction",
  );
  runExpoScript("cli", ["prebuild", "--no-install"], outputDirectory);
}

function exportBundles(outputDirectory) {
  const options = [
    "-p",
    "ios",
    "-p",
    "android",
    "--source-maps",
    "--output-dir",
    outputDirectory,
  ];
  if (!HAS_HERMES_COMPILER) options.push("--no-bytecode");
  runExpoScript("cli", ["export", ...options], PROJECT_ROOT);
}

/** Returns the source directory of every Android library that autolinking adds to the build. */
function listAndroidLibraries() {
  const runAutolinking = (command) =>
    JSON.parse(
      runExpoScript(
        "autolinking",
        [command, "--platform", "android", "--json"],
        PROJECT_ROOT,
      ),
    );
  const expoProjects = runAutolinking("resolve").modules.flatMap(
    (module) => module.projects,
  );
  const reactNativeProjects = Object.values(
    runAutolinking("react-native-config").dependencies,
  ).map((dependency) => dependency.platforms.android);
  return [...expoProjects, ...reactNativeProjects].map(
    (project) => project.sourceDir,
  );
}

module.exports = {
  HAS_HERMES_COMPILER,
  PROJECT_ROOT,
  exportBundles,
  listAndroidLibraries,
  prebuildProjects,
};
