import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { convertFormDataAsync } from "expo/src/winter/fetch/convertFormData";
import "expo/virtual/streams";
import { Share } from "react-native";
import { formFile } from "./formFile";
import { pickDocument } from "./pickDocument";
import { clearSharedFiles, shareFile, shareText } from "./share";
import { openPhotoStore } from "./photoStore";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const bytes = (text) => new TextEncoder().encode(text);
const text = (content) => Buffer.from(content).toString();

afterEach(() => jest.restoreAllMocks());

test("a kept photo store lies where the system does not clean, and replaces, lists and clears its files", async () => {
  const photoStore = openPhotoStore("kept", "photos");
  expect(await photoStore.list()).toEqual([]);
  await photoStore.write("a.jpg", bytes("old"));
  await photoStore.write("a.jpg", bytes("new"));
  expect(text(await photoStore.read("a.jpg"))).toBe("new");
  expect((await photoStore.open("a.jpg")).uri).toContain(Paths.document.uri);
  expect(await photoStore.list()).toMatchObject([{ name: "a.jpg" }]);
  await photoStore.clear();
  expect(await photoStore.open("a.jpg")).toBeNull();
});

test("a write to a full disk says so and leaves no part of the file", async () => {
  const { write } = File.prototype;
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(0);
  jest.spyOn(File.prototype, "write").mockImplementation(function () {
    write.call(this, "half");
    throw new Error("ENOSPC");
  });
  const photoStore = openPhotoStore("cache", "full");
  await expect(photoStore.write("a.jpg", bytes("whole"))).rejects.toMatchObject(
    {
      code: "deviceDiskFull",
    },
  );
  expect(await photoStore.list()).toEqual([]);
});

test("Expo's fetch can send a form's file", async () => {
  const part = formFile({
    name: "a.csv",
    type: "text/csv",
    bytes: bytes("1,2"),
  });
  const { body } = await convertFormDataAsync(
    { entries: () => [["file", part]] },
    "edge",
  );
  expect(text(body)).toBe(
    '--edge\r\ncontent-disposition: form-data; name="file"; filename="a.csv"\r\ncontent-type: text/csv\r\n\r\n1,2\r\n--edge--\r\n',
  );
});

test("a picked document is read within its limit, and the picker's copy is removed", async () => {
  function pick(maxBytes) {
    const copy = new File(Paths.cache, "copy");
    copy.write("name\nAna");
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ assets: [{ uri: copy.uri, name: "roster.csv" }] });
    return pickDocument({ types: ["text/csv"], maxBytes });
  }
  expect(text((await pick(100)).bytes)).toBe("name\nAna");
  await expect(pick(4)).rejects.toMatchObject({ code: "fileTooLarge" });
  expect(new File(Paths.cache, "copy").exists).toBe(false);
});

test("a shared file gets a safe name, and goes at sign-out", async () => {
  await shareFile({
    name: "Café 50% / ride.ics",
    type: "text/calendar",
    content: "BEGIN",
  });
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  expect([new File(uri).name, await new File(uri).text(), options]).toEqual([
    "Cafe-50-ride.ics",
    "BEGIN",
    { mimeType: "text/calendar" },
  ]);
  clearSharedFiles();
  expect(new File(uri).exists).toBe(false);
});

const shareStream = (end) =>
  shareFile({
    name: "data.zip",
    type: "application/zip",
    content: new ReadableStream({
      start(stream) {
        // Expo's fetch begins with whatever it has queued, which may be nothing.
        for (const chunk of ["", "one ", "two"]) stream.enqueue(bytes(chunk));
      },
      pull: end,
    }),
  });

test("a streamed file is whole before the sheet opens", async () => {
  let seen;
  shareAsync.mockImplementationOnce(
    async (uri) => (seen = new File(uri).textSync()),
  );
  await shareStream((stream) => stream.close());
  expect(seen).toBe("one two");
});

test("a stream that fails opens no sheet and leaves no file", async () => {
  shareAsync.mockClear();
  await expect(
    shareStream((stream) => stream.error(new Error("Lost"))),
  ).rejects.toThrow("Lost");
  expect(shareAsync).not.toHaveBeenCalled();
  expect(new File(Paths.cache, "shared", "data.zip").exists).toBe(false);
});

test("backing out of the share sheet or the document picker is no error", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });
  expect(await shareText("Sunmori")).toBe("cancelled");
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickDocument({ types: ["text/csv"], maxBytes: 1 })).toBeNull();
});
