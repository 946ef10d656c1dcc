import { Skia } from "@shopify/react-native-skia";
import { Asset } from "expo-asset";
import { loadFontData } from "@/overlay/loadFontData";
import { loadTestFontData } from "../support/loadTestFontData";

jest.mock("expo-asset", () => ({ Asset: { fromModule: jest.fn() } }));

const downloadAsync = jest.fn();
const fromURI = jest.spyOn(Skia.Data, "fromURI");

beforeEach(() => {
  Asset.fromModule.mockReturnValue({ downloadAsync });
  downloadAsync.mockResolvedValue({
    uri: "assets_fonts_font",
    localUri: "file:///cache/font.ttf",
  });
  fromURI.mockImplementation(async (uri) => ({ uri }));
});

test("every generated font is loaded", async () => {
  expect(Object.keys(await loadFontData()).sort()).toEqual(
    Object.keys(loadTestFontData()).sort(),
  );
});

test("Skia reads the asset's local file", async () => {
  expect((await loadFontData()).NotoSans).toEqual({
    uri: "file:///cache/font.ttf",
  });
});

test("each call has its own data", async () => {
  const [first, second] = await Promise.all([loadFontData(), loadFontData()]);
  expect(first.NotoSans).not.toBe(second.NotoSans);
});

test("an asset that cannot be resolved rejects", async () => {
  downloadAsync.mockRejectedValue(new Error("Unable to download asset"));
  await expect(loadFontData()).rejects.toThrow("Unable to download asset");
});
