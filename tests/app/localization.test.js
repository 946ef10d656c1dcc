import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { createFakeAdapters } from "../../dev/adapters/fakeAdapters";
import { createFakeSystem } from "../../dev/adapters/fakeDevice";
import { getHeader, performGesture, setLayout } from "./support/interactions";
import { renderApp } from "./support/renderApp";

function renderInLanguage(url, languageTag) {
  const system = createFakeSystem({ getLanguageTags: () => [languageTag] });
  return renderApp(url, { adapters: createFakeAdapters({ system }) });
}

/** Returns the layout direction that `element` inherits. */
function getDirection(element) {
  return (
    StyleSheet.flatten(element.props.style)?.direction ??
    getDirection(element.parent)
  );
}

test.each([
  ["de-AT", "Galerie", "ltr"],
  ["ar-EG", "المعرض", "rtl"],
  ["iw-IL", "גלריה", "rtl"],
  ["sw-KE", "Gallery", "ltr"],
])(
  "the system language %s titles the Gallery '%s', laid out %s",
  async (languageTag, title, direction) => {
    await renderInLanguage("/gallery", languageTag);
    expect(getDirection(getHeader(title))).toBe(direction);
  },
);

test("in Arabic the viewfinder stays left-to-right", async () => {
  await renderInLanguage("/", "ar-EG");
  expect(getDirection(screen.getByTestId("camera-view"))).toBe("ltr");
});

test("in Arabic the slider's maximum is at its left end", async () => {
  await renderInLanguage("/", "ar-EG");
  const slider = screen.getByRole("adjustable");
  await setLayout(slider, { width: 224, height: 44 });
  await performGesture(slider, "Tap", [{ x: 0 }]);
  expect(slider).toHaveAccessibilityValue({ now: 90 });
});

test("in Arabic the back chevron is mirrored", async () => {
  await renderInLanguage("/gallery", "ar-EG");
  const [backButton] = screen.getAllByRole("button");
  expect(backButton.findByType("Text")).toHaveStyle({
    transform: [{ scaleX: -1 }],
  });
});
