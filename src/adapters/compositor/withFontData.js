import { loadFontData } from "@/overlay/loadFontData";

/** Resolves with `runJob(fontData)`. Each job has its own SkData, which two runtimes must not share. */
export async function withFontData(runJob) {
  const fontData = await loadFontData();
  try {
    return await runJob(fontData);
  } finally {
    Object.values(fontData).forEach((data) => data.dispose());
  }
}
