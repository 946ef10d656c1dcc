import v8 from "node:v8";
import vm from "node:vm";
import { EMPTY_OVERLAY_STATE } from "@/overlay/overlayState";
import { createSessionWriter } from "@/services/capture/createSessionWriter";
import { createFakeKeyValueStore } from "../../dev/adapters/fakeKeyValueStore";
import {
  createFakePerson,
  createFakePoseFrame,
} from "../../dev/adapters/fakePoseSource";

const DURATION_MS = 2 * 60 * 60 * 1000;

function measureHeapBytes() {
  v8.setFlagsFromString("--expose-gc");
  vm.runInNewContext("gc")();
  return process.memoryUsage().heapUsed;
}

/** Simulates two hours at 10 Hz with a lock every 10 s. File contents are discarded, so they are not in the heap. */
async function simulateRecording() {
  let t = 0;
  const ignoreCall = async () => {};
  const adapters = {
    files: {
      createDirectory: ignoreCall,
      writeText: ignoreCall,
      moveEntry: ignoreCall,
    },
    keyValueStore: createFakeKeyValueStore(),
    system: { getTimeMs: () => t, createId: () => "id" },
  };
  let state = EMPTY_OVERLAY_STATE;
  const writer = createSessionWriter(adapters, {
    captureId: "id",
    startT: 0,
    initialState: state,
    onError: ignoreCall,
  });
  const initialHeapBytes = measureHeapBytes();

  for (; t < DURATION_MS; t += 100) {
    const person = { ...createFakePerson(), isLocked: t % 10000 < 5000 };
    const reading = {
      t,
      emfMicroTesla: 48.234567,
      motion: 0.312345,
      rotation: 0.123456,
      energy: 14.5678,
    };
    const previousState = state;
    state = { ...state, reading, pose: createFakePoseFrame([person], { t }) };
    writer.appendState(state, previousState);
    if (t % 10000 === 0) await writer.flushWrites();
  }
  const heapGrowthBytes = measureHeapBytes() - initialHeapBytes;
  await writer.finishSession();
  return {
    heapGrowthBytes,
    rowSizes: [...adapters.keyValueStore.entries.values()].map(
      (text) => text.length,
    ),
  };
}

let result;
beforeAll(async () => {
  result = await simulateRecording();
});

test("a 2-hour recording retains under 5 MB, the stored log included", () => {
  expect(result.heapGrowthBytes).toBeLessThan(5e6);
});

test("a 2-hour log has one row per minute", () => {
  expect(result.rowSizes).toHaveLength(120);
});

test("every row of a 2-hour log is far below Android's 2 MB row limit", () => {
  expect(Math.max(...result.rowSizes)).toBeLessThan(10000);
});

test("a 2-hour log is far below Android's default 6 MB database limit", () => {
  expect(result.rowSizes.reduce((sum, size) => sum + size)).toBeLessThan(1e6);
});
