import { createServiceDriver } from "./createServiceDriver";
import { listStorageViolations } from "./listStorageViolations";

/** Relaunches on `adapters`, checks the storage, and checks that Retry makes every protected recording ready. */
export async function listViolationsAfterRelaunch({ adapters, protectedIds }) {
  const app = await createServiceDriver({ adapters });
  await app.library.loadAllCaptures();
  const violations = listStorageViolations(adapters, app.listCaptures());
  for (const id of protectedIds) {
    if (app.library.findCapture(id)?.status === "failed")
      await app.processing.enqueueCapture(id);
    if (app.library.findCapture(id)?.status !== "ready")
      violations.push(`lost recording ${id}`);
  }
  jest.clearAllTimers();
  return violations;
}
