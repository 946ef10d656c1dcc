const {
  readViewfinderImage,
  startRecording,
  waitForLock,
} = require("./support/camera");
const { tapButton, tapRadio } = require("./support/controls");
const { expect, test } = require("./support/fixtures");
const { decodeImage } = require("./support/media");
const {
  computeDifference,
  countDrawnJoints,
  isLockColor,
  isWhite,
} = require("./support/pixels");

const LOOKS = [
  { name: "Thermal", isSkeletonColor: isWhite },
  { name: "Night", isSkeletonColor: isWhite },
  { name: "CRT", isSkeletonColor: isLockColor },
  { name: "Normal", isSkeletonColor: isLockColor },
];
// Photos are 1440 px high and videos 720 px. "full" has the ratio of the 390×844 screen.
const ASPECTS = [
  { aspect: "9:16", photoWidth: 810, videoWidth: 404 },
  { aspect: "3:4", photoWidth: 1080, videoWidth: 540 },
  { aspect: "full", photoWidth: 665, videoWidth: 332 },
];
// It allows for resampling and for the rolling bar of the CRT look, whose position depends on the time.
const MAX_DIFFERENCE = 5;

// Without a GPU, a viewfinder with a look delays each tap by about a second at full resolution.
test.use({ deviceScaleFactor: 0.5 });

/** Takes a photo in each look, and then records one video that has a mark in each look. */
async function captureEveryLook(app, page) {
  for (const { name } of LOOKS) {
    await tapRadio(page, name);
    await tapButton(page, "Take photo");
  }
  await tapButton(page, "Gallery");
  const photos = (await app.waitForCaptures(LOOKS.length)).reverse();
  await tapButton(page, "Back");

  await tapRadio(page, LOOKS[0].name);
  await waitForLock(page);
  await startRecording(page);
  for (const { name } of LOOKS) {
    await tapRadio(page, name);
    // Two pose updates span a video frame, so the marked frame starts after the look has changed.
    await app.waitForPoseFrame();
    await app.waitForPoseFrame();
    await tapButton(page, "Mark this moment");
  }
  await tapButton(page, "Stop recording");
  await tapButton(page, "Gallery");
  const video = await app.waitForCapture();
  await tapButton(page, "Back");
  return { photos, video, marks: await app.listEvents(video, "mark") };
}

for (const { aspect, photoWidth, videoWidth } of ASPECTS) {
  test(`at ${aspect}, a photo and a video frame match the viewfinder in every look`, async ({
    app,
    page,
  }) => {
    test.slow();
    await app.open({ poses: "lock", settings: { aspect, cropGuide: false } });
    await waitForLock(page);
    // In the "full" frame the lock caption covers the ankles.
    const joints = (await app.waitForPoseFrame()).persons[0].joints.filter(
      ({ name }) => !name.endsWith("Ankle"),
    );

    const { photos, video, marks } = await captureEveryLook(app, page);

    await waitForLock(page);
    for (const [index, { name, isSkeletonColor }] of LOOKS.entries()) {
      await test.step(name, async () => {
        const photo = await decodeImage(
          await app.readFile(photos[index].filePath),
        );
        const frame = await app.readVideoFrame(video, marks[index].t);
        expect(photo).toMatchObject({ width: photoWidth, height: 1440 });
        expect(frame).toMatchObject({ width: videoWidth, height: 720 });

        await tapRadio(page, name);
        await expect(async () => {
          const viewfinder = await readViewfinderImage(page);
          expect(computeDifference(photo, viewfinder), "photo").toBeLessThan(
            MAX_DIFFERENCE,
          );
          expect(
            computeDifference(frame, viewfinder),
            "video frame",
          ).toBeLessThan(MAX_DIFFERENCE);
          const jointCounts = [viewfinder, photo, frame].map((image) =>
            countDrawnJoints(image, joints, isSkeletonColor),
          );
          expect(jointCounts).toEqual([15, 15, 15]);
        }).toPass();
      });
    }
  });
}
