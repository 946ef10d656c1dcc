import { deleteSource, findSource } from "@/repositories/captureRepository";
import { createStore } from "@/state/createStore";
import { waitForState } from "@/state/waitForState";
import { createSerialQueue } from "@/utils/createSerialQueue";
import { processCapture } from "./processCapture";

/** Composites captures in the foreground. Photos have their own queue, so they never wait for a video. */
export function createProcessingService({
  adapters,
  settings,
  library,
  toasts,
}) {
  /** Maps the id of each queued capture to its progress in whole percent. */
  const store = createStore({});
  const isActiveStore = createStore(adapters.lifecycle.isActive());
  const queues = { photo: createSerialQueue(), video: createSerialQueue() };
  const jobs = new Map();
  const sessionWriters = new Map();

  adapters.lifecycle.addListener((isActive) => {
    isActiveStore.setState(isActive);
    if (!isActive) jobs.forEach((job) => job.controller?.abort());
  });

  function publishProgress() {
    store.setState(
      Object.fromEntries(
        [...jobs].map(([captureId, job]) => [captureId, job.percent]),
      ),
    );
  }

  function setProgress(job, fraction) {
    const percent = Math.floor(fraction * 100);
    if (percent === job.percent) return;
    job.percent = percent;
    publishProgress();
  }

  /** Repeats an attempt that backgrounding aborted. Resolves with null when the job is cancelled or its capture deleted. */
  async function runAttempts(captureId, job) {
    await waitForState(isActiveStore, Boolean);
    const capture = library.findCapture(captureId);
    if (job.isCancelled || !capture) return null;
    job.controller = new AbortController();
    const { signal } = job.controller;
    setProgress(job, 0);
    const outcome = await processCapture(adapters, capture, {
      signal,
      onProgress: (fraction) => setProgress(job, fraction),
      flushWrites: sessionWriters.get(captureId)?.flushWrites,
    });
    return outcome.status === "failed" && signal.aborted
      ? runAttempts(captureId, job)
      : outcome;
  }

  async function completeCapture(captureId, outcome) {
    sessionWriters.delete(captureId);
    const { keepOriginals } = settings.store.getState();
    // An original that cannot be deleted stays listed under Storage.
    const source = keepOriginals
      ? {}
      : await deleteSource(adapters, captureId).catch(() => ({}));
    await library.updateStatus(captureId, { ...outcome, ...source });
    const capture = library.findCapture(captureId);
    toasts.showToast(`toasts.${capture.kind}Saved`, { capture });
  }

  async function failCapture(captureId, fields) {
    await library.updateStatus(captureId, { ...fields, status: "failed" });
    if (!library.findCapture(captureId)) return;
    toasts.showError(
      fields.failure === "noSpace"
        ? "toasts.noSpace"
        : "toasts.processingFailed",
    );
  }

  async function markAsProcessing(captureId, fields) {
    await library.updateStatus(captureId, {
      ...fields,
      ...(await findSource(adapters, captureId)),
      status: "processing",
      failure: null,
    });
  }

  async function runJob(captureId, job) {
    const outcome = await runAttempts(captureId, job);
    if (outcome?.status === "ready") await completeCapture(captureId, outcome);
    else if (outcome) await failCapture(captureId, outcome);
  }

  function removeJob(captureId, job) {
    if (jobs.get(captureId) === job) jobs.delete(captureId);
    publishProgress();
  }

  /**
   * Applies `fields` and queues a capture whose raw source is stored; Retry passes only the id.
   * Resolves when the capture is ready, failed or cancelled.
   */
  async function enqueueCapture(captureId, { fields, sessionWriter } = {}) {
    const capture = library.findCapture(captureId);
    if (!capture || jobs.has(captureId)) return;
    const job = {
      percent: 0,
      isCancelled: false,
      controller: null,
      currentStep: null,
    };
    jobs.set(captureId, job);
    if (sessionWriter) sessionWriters.set(captureId, sessionWriter);
    publishProgress();
    try {
      job.currentStep = markAsProcessing(captureId, fields);
      await job.currentStep;
      await queues[capture.kind](() => {
        job.currentStep = runJob(captureId, job);
        return job.currentStep;
      });
    } catch {
      await failCapture(captureId, { ...fields, failure: "error" });
    } finally {
      removeJob(captureId, job);
    }
  }

  /** Stops the job of a capture, if it has one, and resolves when it no longer touches any file. */
  async function cancelCapture(captureId) {
    const job = jobs.get(captureId);
    sessionWriters.delete(captureId);
    if (!job) return;
    job.isCancelled = true;
    job.controller?.abort();
    await Promise.allSettled([job.currentStep]);
    removeJob(captureId, job);
    if (library.findCapture(captureId)?.status !== "ready") {
      await library.updateStatus(captureId, {
        status: "failed",
        failure: "interrupted",
      });
    }
  }

  return { store, enqueueCapture, cancelCapture };
}
