import { parseArgs } from "node:util";

import {
  evaluateEmptyViews,
  evaluatePeople,
  evaluateSequences,
} from "./detection/evaluateDataset";
import { loadNodeModels } from "./detection/loadNodeModels";
import { memoizeModels } from "./detection/memoizeModels";
import { readDataset } from "./detection/readDataset";
import { printMetrics } from "./detection/printMetrics";

const USAGE = "Usage: npm run eval -- --dataset DIRECTORY [--json]";

function parseOptions() {
  try {
    const { values } = parseArgs({
      options: { dataset: { type: "string" }, json: { type: "boolean" } },
    });
    if (!values.dataset) throw new Error("Option '--dataset' is required");
    return values;
  } catch (error) {
    throw new Error(`${error.message}\n${USAGE}`);
  }
}

async function evaluateDetection() {
  const options = parseOptions();
  const dataset = readDataset(options.dataset);
  const models = memoizeModels(await loadNodeModels());
  const metrics = {
    ...(await evaluatePeople(models, dataset.people)),
    ...(await evaluateSequences(models, dataset.sequences)),
    ...(await evaluateEmptyViews(models, dataset.empty)),
  };
  printMetrics(metrics, { isJson: options.json });
}

evaluateDetection().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
