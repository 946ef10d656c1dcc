import { Skia } from "@shopify/react-native-skia";
import { Asset } from "expo-asset";

// `npm run fonts` generates these files.
const FONT_MODULES = {
  JetBrainsMono: require("../../assets/fonts/JetBrainsMono.ttf"),
  NotoSans: require("../../assets/fonts/NotoSans.ttf"),
  NotoSansArabic: require("../../assets/fonts/NotoSansArabic.ttf"),
  NotoSansDevanagari: require("../../assets/fonts/NotoSansDevanagari.ttf"),
  NotoSansHebrew: require("../../assets/fonts/NotoSansHebrew.ttf"),
  NotoSansJP: require("../../assets/fonts/NotoSansJP.ttf"),
  NotoSansKR: require("../../assets/fonts/NotoSansKR.ttf"),
  NotoSansSC: require("../../assets/fonts/NotoSansSC.ttf"),
  NotoSansThai: require("../../assets/fonts/NotoSansThai.ttf"),
};

async function loadAssetData(assetModule) {
  // downloadAsync resolves a bundled asset to a local file, and rejects when it cannot.
  // Skia.Data.fromURI has no rejection path, so it must only receive a file that exists.
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  return Skia.Data.fromURI(asset.localUri);
}

/** Resolves with a new SkData for each overlay font, keyed by family. Call it once per runtime. */
export async function loadFontData() {
  const entries = await Promise.all(
    Object.entries(FONT_MODULES).map(async ([family, assetModule]) => [
      family,
      await loadAssetData(assetModule),
    ]),
  );
  return Object.fromEntries(entries);
}
