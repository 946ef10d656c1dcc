import { screen } from "@testing-library/react-native";
import { readSettings } from "@/repositories/settingsRepository";
import {
  adjustControl,
  getButton,
  getHeader,
  pressButton,
  pressControl,
  pressInOneBatch,
  typeText,
} from "./support/interactions";
import { renderApp } from "./support/renderApp";
import { capturePhoto, storeCaptures } from "./support/storedCaptures";

test("every section is present", async () => {
  await renderApp("/settings");
  expect(
    screen.getAllByRole("header").map((header) => header.props.children),
  ).toEqual([
    "Settings",
    "Detection",
    "Words",
    "Capture",
    "Readings",
    "Storage",
    "About",
  ]);
});

test.each([
  ["switch", "Show words", { wordsEnabled: true }],
  ["switch", "Sound", { soundEnabled: false }],
  ["switch", "Crop guide", { cropGuide: false }],
  ["switch", "Photo on lock", { photoOnLock: true }],
  ["switch", "Show readings", { readingsOverlay: false }],
  ["switch", "Keep originals", { keepOriginals: false }],
  ["radio", "Full", { aspect: "full" }],
  ["radio", "Night", { look: "night" }],
])("from the defaults, the %s '%s' stores %j", async (role, name, expected) => {
  const app = await renderApp("/settings");
  await pressControl(role, name);
  expect(await readSettings(app)).toMatchObject(expected);
});

test("the camera's slider shows a threshold that was set here", async () => {
  await renderApp("/settings");
  await adjustControl(screen.getByRole("adjustable"), "decrement");
  await pressButton("Back");
  expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ now: 45 });
});

test("a setting that cannot be stored is reported", async () => {
  const app = await renderApp("/settings");
  jest
    .spyOn(app.keyValueStore, "setItem")
    .mockRejectedValue(new Error("database is locked"));
  await pressControl("switch", "Sound");
  expect(screen.getByText("Couldn’t save. Try again.")).toBeVisible();
});

describe("storage", () => {
  test("it shows the space of captures and of originals", async () => {
    const { adapters } = await storeCaptures([
      async (driver) => {
        const { id } = await driver.takePhoto();
        await driver.library.updateCapture(id, {
          mediaBytes: 2.5e6,
          sourceBytes: 1.2e9,
        });
      },
    ]);
    await renderApp("/settings", { adapters });
    expect(
      screen.getAllByText(/ [MG]B$/).map((text) => text.props.children),
    ).toEqual(["2.5 MB", "1.2 GB"]);
  });

  test("a confirmed Remove originals leaves nothing to remove", async () => {
    const { adapters, captures } = await storeCaptures([capturePhoto]);
    await renderApp("/settings", { adapters });
    await pressButton(/Remove originals/);
    await pressButton("Remove");
    expect(adapters.files.listFilePaths()).not.toContain(
      captures[0].sourcePath,
    );
    expect(getButton(/Remove originals/)).toBeDisabled();
  });
});

describe("language picker", () => {
  async function openFromSettings() {
    const app = await renderApp("/settings");
    await pressButton(/Word language/);
    return app;
  }

  test("it lists thirty languages with the current one checked", async () => {
    await renderApp("/settings/language");
    expect(screen.getAllByRole("radio")).toHaveLength(30);
    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(
      /^English/,
    );
  });

  test.each(["japan", "日本"])(
    "the query %s finds only Japanese",
    async (query) => {
      await renderApp("/settings/language");
      await typeText("Search languages", query);
      expect(screen.getByRole("radio")).toHaveTextContent("日本語Japanese");
    },
  );

  test("a query without matches says so", async () => {
    await renderApp("/settings/language");
    await typeText("Search languages", "klingon");
    expect(getHeader("No language matches")).toBeVisible();
  });

  test("a choice returns to Settings, which shows it", async () => {
    await openFromSettings();
    await pressControl("radio", /Japanese/);
    expect(getButton(/Word language/)).toHaveTextContent(/日本語/);
  });

  test("a double tap on a language goes back one screen", async () => {
    const app = await openFromSettings();
    const language = screen.getByRole("radio", { name: /Japanese/ });
    await pressInOneBatch([language, language]);
    expect(app.getPathname()).toBe("/settings");
  });
});

test("About states that captures are not backed up", async () => {
  await renderApp("/settings");
  await pressButton(/Privacy and how it works/);
  expect(screen.getByText("Captures are not backed up")).toBeVisible();
});

test("a licence expands to its text", async () => {
  await renderApp("/settings/about");
  await pressButton(/Licences/);
  await pressButton(/valibot/);
  expect(screen.getByText(/Permission is hereby granted/)).toBeVisible();
});
