// The package's main entry imports React Native, which Node cannot load. The jsconfig.json in this
// directory makes tsx resolve the package name to this module, which wraps its headless entry.
import { getSkiaExports } from "@shopify/react-native-skia/lib/commonjs/headless";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb";

export * from "@shopify/react-native-skia/lib/commonjs/headless";

/** Undefined until loadSkia resolves. */
export let Skia;

export async function loadSkia() {
  await LoadSkiaWeb();
  Skia = getSkiaExports().Skia;
}
