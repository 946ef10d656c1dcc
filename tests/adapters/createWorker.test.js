import "./fakes/installFakes";
import { createWorker } from "@/adapters/compositor/createWorker";

test("a worklet that calls a function without the directive rejects", async () => {
  function getPlainValue() {
    return 1;
  }
  function callPlainFunction() {
    "worklet";
    return getPlainValue();
  }
  await expect(
    createWorker("test").runWorklet(callPlainFunction),
  ).rejects.toThrow('"getPlainValue" is not a worklet');
});

test("worklet code has no let or const, which Hermes would evaluate as var", () => {
  function createGetters() {
    "worklet";
    const getters = [];
    for (let index = 0; index < 2; index++) getters.push(() => index);
    return getters;
  }
  expect(createGetters.__initData.code).not.toMatch(
    /\b(let|const)\b(?!\{[^}]*\}=this\.__closure)/,
  );
});
