import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { serveCalls } from "../preview/remoteCalls";

// Skia reads global.CanvasKit at import time, so the jobs are required after CanvasKit loads.
const jobsPromise = LoadSkiaWeb({ locateFile: () => canvasKitUrl }).then(() =>
  require("./compositorJobs"),
);

serveCalls(self, {
  renderPhoto: async (request) => (await jobsPromise).renderPhoto(request),
  renderVideo: async (request) => (await jobsPromise).renderVideo(request),
  extractFrame: async (request) => (await jobsPromise).extractFrame(request),
});
