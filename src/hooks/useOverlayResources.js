import { useEffect, useState } from "react";
import { getOverlayLabels } from "@/i18n/translate";
import {
  createOverlayResources,
  disposeOverlayResources,
} from "@/overlay/createOverlayResources";
import { loadFontData } from "@/overlay/loadFontData";

/** Returns overlay resources for the JavaScript thread, or null while the fonts load. */
export function useOverlayResources() {
  const [{ resources, error }, setResult] = useState({ resources: null });

  useEffect(() => {
    let isMounted = true;
    let created = null;
    loadFontData()
      .then((fontData) => {
        if (!isMounted) return;
        created = createOverlayResources(fontData, getOverlayLabels());
        setResult({ resources: created });
      })
      .catch((loadError) => setResult({ error: loadError }));
    return () => {
      isMounted = false;
      if (created) disposeOverlayResources(created);
    };
  }, []);

  if (error) throw error;
  return resources;
}
