import { screen } from "@testing-library/react-native";
import { listIntegers } from "@/utils/numbers";
import { getHeader, pressControl, scrollList } from "./support/interactions";
import { renderApp } from "./support/renderApp";
import {
  captureTwoHourVideo,
  captureVideo,
  renderDetail,
  storeCaptures,
} from "./support/storedCaptures";

describe("filters", () => {
  const ROW_TITLE =
    /^(Lock · .*|Lock ended|Mark|\d+ readings|EMF . · energy .)$/;

  test.each([
    [
      "All",
      [
        "3 readings",
        "Lock · FORM 63%",
        "2 readings",
        "Lock ended",
        "2 readings",
        "Mark",
      ],
    ],
    [
      "Locks",
      ["Lock · FORM 63%", "Lock ended", "Lock · FORM 88%", "Lock ended"],
    ],
    ["Readings", Array(6).fill("EMF — · energy —")],
    ["Marks", ["Mark"]],
  ])("the filter %s lists its rows", async (name, expectedTitles) => {
    await renderDetail(captureVideo);
    await pressControl("radio", name);
    expect(
      screen.getAllByText(ROW_TITLE).map((text) => text.props.children),
    ).toEqual(expectedTitles);
  });

  test("the filter Words lists a word with its language", async () => {
    await renderDetail((driver) => driver.recordVideo(20000), {
      wordsEnabled: true,
      wordLanguage: "ja",
    });
    await pressControl("radio", "Words");
    expect(screen.getByText("Word · Japanese")).toBeVisible();
  });

  test.each([
    ["All", "Nothing was logged in this clip."],
    ["Locks", "No locks were logged."],
    ["Words", "No words were logged. Turn them on in the camera."],
    ["Readings", "No readings were logged."],
    ["Marks", "No marks. Tap the flag while recording to add one."],
  ])("the empty filter %s says so", async (name, text) => {
    await renderDetail((driver) => driver.recordVideo(50));
    await pressControl("radio", name);
    expect(screen.getByText(text)).toBeVisible();
  });
});

describe("a 2-hour log", () => {
  const EVERY_MINUTE = listIntegers(0, 119);

  /** Opens a video with one mark in each of `minutes`. Returns a function that counts the chunks read. */
  async function renderLongLog(minutes) {
    const { adapters, captures } = await storeCaptures([
      (driver) => captureTwoHourVideo(driver, minutes),
    ]);
    const getItem = jest.spyOn(adapters.keyValueStore, "getItem");
    await renderApp(`/gallery/${captures[0].id}`, { adapters });
    return () =>
      getItem.mock.calls.filter(([key]) => key.startsWith("events:")).length;
  }

  test("opening it reads 2 of its 120 chunks", async () => {
    const countChunkReads = await renderLongLog(EVERY_MINUTE);
    expect(countChunkReads()).toBe(2);
  });

  test("scrolling it reads only the chunks of the next 30 rows", async () => {
    const countChunkReads = await renderLongLog(EVERY_MINUTE);
    await scrollList(getHeader("Session log"), 1500);
    expect(countChunkReads()).toBe(32);
  });

  test("a filter finds rows that are far apart without scrolling", async () => {
    await renderLongLog([0, 100]);
    await pressControl("radio", "Marks");
    expect(screen.getAllByText("Mark")).toHaveLength(2);
  });
});
