import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { useState } from "react";
import { Linking } from "react-native";
import { fileName, photoStores } from "@/src/services/media/photoStores";
import { queueUpload } from "@/src/services/media/uploads";
import { renderScreen } from "@/src/testing/renderScreen";
import { currentSession } from "@/store/currentSession";
import { PhotoField } from "./PhotoField";

jest.mock("@/src/services/media/uploads", () => ({ queueUpload: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg", WEBP: "webp" },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock("expo-image-picker", () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const picker = jest.mocked(ImagePicker);

/** Both systems answer with a copy of each picture in the app's cache. */
const chosen = (...names) => ({
  canceled: false,
  assets: names.map((name) => {
    const copy = new File(Paths.cache, name);
    copy.write("original");
    return { uri: copy.uri, mimeType: `image/${name.split(".")[1] ?? "jpeg"}` };
  }),
});

/** Decodes anything but `broken` as 3000 × 4000, and saves its size as the file's content. */
function manipulate(uri) {
  let size = { width: 3000, height: 4000 };
  async function saveAsync({ format }) {
    const file = new File(`${uri}.${format}`);
    file.write(`${format} ${size.width}x${size.height}`);
    return file;
  }
  const context = {
    release() {},
    resize: (to) => ((size = to), context),
    async renderAsync() {
      if (!new File(uri).exists || uri.endsWith("broken"))
        throw new Error("cannot decode");
      return { ...size, release() {}, saveAsync };
    },
  };
  return context;
}

const changed = jest.fn();
const urls = () => changed.mock.lastCall?.[0] ?? [];

function Form({ max }) {
  const [value, setValue] = useState([]);
  const onChange = (next) => (setValue(next), changed(next));
  return (
    <PhotoField label="Photos" urls={value} onChange={onChange} max={max} />
  );
}

const press = async (name) =>
  fireEvent.press(await screen.findByRole("button", { name }));
const stored = (count) =>
  waitFor(() => expect(queueUpload).toHaveBeenCalledTimes(count));
const firstPhoto = async () =>
  Buffer.from(
    await photoStores(currentSession()).own.read(fileName(urls()[0])),
  ).toString();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(ImageManipulator.manipulate).mockImplementation(manipulate);
});

// The conversion queue moves on in a microtask, which the router's fake timers hold back.
afterEach(() => jest.runAllTicks());
// No original stays in the cache, whether it was used, unreadable or one too many.
afterEach(() => expect(Paths.cache.list().map(({ name }) => name)).toEqual([]));

test("says why before the system asks for the camera, then keeps a downsized JPEG", async () => {
  picker.getCameraPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  });
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue(chosen("shot.heic"));
  renderScreen(<Form max={3} />);

  await press("Camera");
  await screen.findByText("Use the camera?");
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  await press("Continue");
  await stored(1);

  expect(await firstPhoto()).toBe("jpeg 1536x2048");
});

test("a logo keeps its transparency", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(chosen("logo.png"));
  renderScreen(<Form max={1} />);
  await press("Gallery");
  await stored(1);
  expect(await firstPhoto()).toBe("webp 1536x2048");
});

test.each([
  ["Use it", 0],
  ["New photo", 1],
])(
  "offers a photo from before Android closed the app: %s",
  async (answer, launches) => {
    picker.getPendingResultAsync.mockResolvedValueOnce(chosen("before"));
    picker.launchImageLibraryAsync.mockImplementation(async () =>
      chosen("new"),
    );
    renderScreen(<Form max={3} />);
    await press("Gallery");
    await press(answer);
    await stored(1);
    expect(picker.launchImageLibraryAsync).toHaveBeenCalledTimes(launches);
  },
);

test("shows the way to Settings when the camera is blocked", async () => {
  picker.getCameraPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: false,
  });
  renderScreen(<Form max={3} />);
  await press("Camera");
  await press("Open Settings");
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test("takes as many as fit, drops one that cannot be read, and reorders in the viewer", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(
    chosen("a", "broken", "b", "c"),
  );
  renderScreen(<Form max={3} />);
  await press("Gallery");
  await screen.findByText(/could not be read as a picture/);
  await stored(2);
  const [first, second] = urls();
  expect(urls()).toHaveLength(2);

  await press("Photo 1 of 2");
  await press("Next photo");
  await press("Make it the first photo");
  expect(urls()).toEqual([second, first]);
});

test("keeps a lone photo when its replacement cannot be read", async () => {
  picker.launchImageLibraryAsync
    .mockResolvedValueOnce(chosen("a"))
    .mockResolvedValueOnce(chosen("broken"));
  renderScreen(<Form max={1} />);
  await press("Gallery");
  await stored(1);
  await press("Gallery");
  await screen.findByText(/could not be read as a picture/);
  expect(changed).toHaveBeenCalledTimes(1);
});
