const { test } = require("./fixtures");

test("sections", async ({ screens }) => {
  await screens.restoreLibrary();
  await screens.openApp({ path: "/settings" });
  for (const name of ["detection", "capture", "storage"]) {
    const heading = screens.findByRole(`settings.${name}`, "heading");
    await heading.evaluate((element) => element.scrollIntoView());
    await screens.saveScreenshot(`settings-${name}`, heading);
  }
});

test("language picker", async ({ page, screens }) => {
  await screens.openApp({ path: "/settings/language" });
  await screens.saveScreenshot(
    "settings-language",
    page.getByRole("radio").first(),
  );
  await page.getByRole("textbox").fill("xyz");
  await screens.saveScreenshot(
    "settings-language-no-match",
    screens.findByText("settings.noLanguagesTitle"),
  );
});

test("about and licences", async ({ page, screens }) => {
  await screens.openApp({ path: "/settings/about" });
  await screens.saveScreenshot(
    "settings-about",
    screens.findByText("about.summary"),
  );
  const heading = screens.findByRole("about.howItWorks", "heading");
  await heading.evaluate((element) => element.scrollIntoView());
  await screens.saveScreenshot("settings-about-method", heading);
  await screens.tapControl("about.licences");
  await page.getByRole("button", { name: /^Skia/ }).click();
  await screens.saveScreenshot(
    "settings-licences",
    page.getByText(/Redistribution/),
  );
});

test("error screens", async ({ page, screens }) => {
  await screens.openApp({ path: "/unknown" });
  await screens.saveScreenshot(
    "error-unknown-link",
    screens.findByText("errors.notFoundTitle"),
  );
  await page.route(/NotoSansThai/, (route) =>
    route.fulfill({ body: "corrupt font" }),
  );
  await screens.openApp({ poses: "lock" });
  await screens.saveScreenshot(
    "error-unexpected",
    screens.findByText("errors.unexpectedTitle"),
  );
});
