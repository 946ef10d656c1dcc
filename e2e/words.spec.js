const {
  finishRecording,
  getViewfinder,
  startRecording,
  waitForRecordingTime,
} = require("./support/camera");
const {
  getControl,
  tapButton,
  tapRadio,
  tapSwitch,
} = require("./support/controls");
const { expect, test } = require("./support/fixtures");
const { REGIONS, countPixels, isWhite } = require("./support/pixels");

const JAPANESE_TEXT = /[\u3000-\u30ff\u4e00-\u9fff]+/;
const RECORDING_MS = 60_000;
/** A Japanese character is as wide as the font size. This is a fraction of the frame's width. */
const CHARACTER_WIDTH = 24 / 390;

/** Returns the width of the text in the word bubble of `frame`, in characters. */
function measureWordLength(frame) {
  const textColumns = [...Array(frame.width).keys()].filter((x) => {
    const column = {
      ...REGIONS.wordText,
      left: x / frame.width,
      right: (x + 1) / frame.width,
    };
    return countPixels(frame, column, isWhite) > 0;
  });
  if (textColumns.length === 0) return 0;
  return Math.ceil(
    (textColumns.at(-1) - textColumns[0]) / frame.width / CHARACTER_WIDTH,
  );
}

const formatTime = (timeMs) =>
  `0:${String(Math.floor(timeMs / 1000)).padStart(2, "0")}`;

test("acceptance 8: a 60 s recording has 3–6 Japanese words, drawn into the video and logged with their times @long", async ({
  app,
  page,
}) => {
  test.slow();
  await app.open({
    path: "/settings",
    scene: "hallway-empty",
    poses: "empty",
    seededWords: true,
  });
  await tapSwitch(page, "Show words");
  await tapButton(page, /Word language/);
  await getControl(page, "textbox", "Search languages").fill("Japanese");
  await tapRadio(page, /日本語/);
  await tapButton(page, "Back");

  await startRecording(page);
  await expect(getViewfinder(page)).toHaveAccessibleName(JAPANESE_TEXT);
  await waitForRecordingTime(page, RECORDING_MS / 1000);
  const capture = await finishRecording(app, page);

  const words = (await app.listEvents(capture, "word")).filter(
    ({ t }) => t >= 0 && t < RECORDING_MS,
  );
  expect(words.length).toBeGreaterThanOrEqual(3);
  expect(words.length).toBeLessThanOrEqual(6);
  await page.getByRole("link", { name: capture.title }).click();
  await tapRadio(page, "Words");
  for (const { t, word } of words) {
    expect(word).toMatch(JAPANESE_TEXT);
    await expect(
      getControl(
        page,
        "button",
        new RegExp(`^${formatTime(t)} .*${word} Word · Japanese$`),
      ),
    ).toBeVisible();
  }
  // The shortest word fits on one line.
  const [{ t, word }] = words
    .filter((event) => event.t > 500 && event.t < RECORDING_MS - 1000)
    .sort((first, second) => first.word.length - second.word.length);
  expect(measureWordLength(await app.readVideoFrame(capture, t - 500))).toBe(0);
  expect(
    measureWordLength(await app.readVideoFrame(capture, t + 500)),
    word,
  ).toBe(word.length);
});
