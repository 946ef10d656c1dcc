import "./fakes/installFakes";
import adapters from "@/adapters/nativeAdapters";
import { DOCUMENTS_PATH, fakeDisk } from "./fakes/disk";

const { files } = adapters;

test("getUri escapes each path segment", () => {
  expect(files.getUri("share/Attic [2] #1.jpg")).toBe(
    `file://${DOCUMENTS_PATH}/share/Attic%20%5B2%5D%20%231.jpg`,
  );
});

test("a missing entry reads as null or empty", async () => {
  expect(await files.readText("missing")).toBeNull();
  expect(await files.getFileSize("missing")).toBeNull();
  expect(await files.listDirectory("missing")).toEqual([]);
});

test("createDirectory creates parents and is idempotent", async () => {
  await files.createDirectory("a/b");
  await files.createDirectory("a/b");
  expect(await files.listDirectory("a")).toEqual(["b"]);
});

test("writeText replaces a longer file with UTF-8 text", async () => {
  await files.writeText("a.txt", "a much longer text");
  await files.writeText("a.txt", "影");
  expect(await files.readText("a.txt")).toBe("影");
  expect(await files.getFileSize("a.txt")).toBe(3);
});

test("writeText rejects after a short write", async () => {
  fakeDisk.freeBytes = 2;
  await expect(files.writeText("a.txt", "text")).rejects.toThrow("No space");
});

test("copyFile retains the source", async () => {
  await files.writeText("a.txt", "text");
  await files.copyFile("a.txt", "b.txt");
  expect([
    await files.readText("a.txt"),
    await files.readText("b.txt"),
  ]).toEqual(["text", "text"]);
});

test("moveEntry replaces an existing target file", async () => {
  await files.writeText("a.txt", "new");
  await files.writeText("b.txt", "old");
  await files.moveEntry("a.txt", "b.txt");
  expect([
    await files.readText("a.txt"),
    await files.readText("b.txt"),
  ]).toEqual([null, "new"]);
});

test("moveEntry retains the target when the source is missing", async () => {
  await files.writeText("b.txt", "old");
  await expect(files.moveEntry("a.txt", "b.txt")).rejects.toThrow(
    "does not exist",
  );
  expect(await files.readText("b.txt")).toBe("old");
});

test("moveEntry renames a directory with its contents", async () => {
  await files.createDirectory("a/child");
  await files.moveEntry("a", "b");
  expect(await files.listDirectory("b")).toEqual(["child"]);
});

test("moveEntry does not nest a directory in an existing one", async () => {
  await files.createDirectory("a");
  await files.createDirectory("b");
  await expect(files.moveEntry("a", "b")).rejects.toThrow("Directory exists");
});

test("deleteEntry is recursive and idempotent", async () => {
  await files.createDirectory("a/b/c");
  await files.deleteEntry("a/b");
  await files.deleteEntry("a/b");
  expect(await files.listDirectory("a")).toEqual([]);
});

test("a reader returns the range that a writer wrote at a position", () => {
  const writer = files.openWriter("a.bin");
  writer.writeBytes(Uint8Array.of(1, 2, 3, 4), 0);
  writer.writeBytes(Uint8Array.of(9), 1);
  writer.close();
  const reader = files.openReader("a.bin");
  expect(reader.size).toBe(4);
  expect([...reader.readBytes(1, 3)]).toEqual([9, 3]);
});

test("openReader throws for a missing file instead of creating it", () => {
  expect(() => files.openReader("a.bin")).toThrow("does not exist");
});

test("getFreeBytes returns the free disk space", async () => {
  fakeDisk.freeBytes = 1234;
  expect(await files.getFreeBytes()).toBe(1234);
});
