import { startWordSchedule } from "@/words/startWordSchedule";

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function startSchedule(randomValue) {
  const showTimes = [];
  const hideTimes = [];
  const stopSchedule = startWordSchedule({
    getRandom: () => randomValue,
    onShow: () => showTimes.push(Date.now()),
    onHide: () => hideTimes.push(Date.now()),
  });
  return { showTimes, hideTimes, stopSchedule };
}

test.each([
  [0, [10000, 20000, 30000, 40000]],
  [0.5, [15000, 30000]],
  [0.9999, [19999, 39998]],
])("a random value of %d gives onsets at %j", (randomValue, expectedTimes) => {
  const { showTimes } = startSchedule(randomValue);
  jest.advanceTimersByTime(40000);
  expect(showTimes).toEqual(expectedTimes);
});

test("a word is hidden 3 s after its onset", () => {
  const { hideTimes } = startSchedule(0);
  jest.advanceTimersByTime(19000);
  expect(hideTimes).toEqual([13000]);
});

test("a stopped schedule shows no word", () => {
  const { showTimes, stopSchedule } = startSchedule(0);
  stopSchedule();
  jest.advanceTimersByTime(60000);
  expect(showTimes).toEqual([]);
});
