const RESERVED_BYTES = 50e6;
// An upper bound on the encoder's output: 20 Mbit/s.
const EXPORT_BYTES_PER_MS = 2500;

/** Tests for room to composite `durationMs` of video, which exists twice while its audio is copied. */
export async function hasSpaceToComposite({ files }, durationMs) {
  return (
    (await files.getFreeBytes()) >=
    RESERVED_BYTES + 2 * EXPORT_BYTES_PER_MS * durationMs
  );
}

/** Returns "noSpace" or "error" for a write that just failed. Write errors carry no out-of-space code. */
export async function classifyFailure(adapters) {
  const hasSpace = await hasSpaceToComposite(adapters, 0).catch(() => true);
  return hasSpace ? "error" : "noSpace";
}

/** Shows "Not enough space" when the disk is full, and `messageKey` otherwise. */
export async function reportWriteFailure({ adapters, toasts }, messageKey) {
  const failure = await classifyFailure(adapters);
  toasts.showError(failure === "noSpace" ? "toasts.noSpace" : messageKey);
}
