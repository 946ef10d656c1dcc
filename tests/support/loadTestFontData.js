import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { Skia } from "@shopify/react-native-skia";

const FONT_DIRECTORY = path.join(__dirname, "../../assets/fonts");

/** Returns what loadFontData resolves with, read from disk instead of from the app bundle. */
export function loadTestFontData() {
  return Object.fromEntries(
    readdirSync(FONT_DIRECTORY)
      .filter((fileName) => fileName.endsWith(".ttf"))
      .map((fileName) => [
        path.basename(fileName, ".ttf"),
        Skia.Data.fromBytes(
          new Uint8Array(readFileSync(path.join(FONT_DIRECTORY, fileName))),
        ),
      ]),
  );
}
