import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Brightness from "expo-brightness";
import { CameraView, useCameraPermissions } from "expo-camera";
import { notificationAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Linking, Platform } from "react-native";
import QRCode from "react-native-qrcode-svg";
import ScanScreen from "@/app/scan/[communityId]";
import { verify } from "@/core/cards/ed25519";
import { signCredential } from "@/core/cards/format";
import { readCode } from "@/core/cards/layout";
import {
  CHECK_URL,
  CLAIMS,
  DEVICE_SECRET,
  SERVER_SECRET,
} from "@/core/cards/testing/sample";
import { brighten } from "@/src/platform/brightness";
import { secureStorage } from "@/src/platform/secureStorage";
import { renderScreen } from "@/src/testing/renderScreen";
import { MembershipCard } from "./MembershipCard";

jest.mock("expo-brightness", () => ({
  getBrightnessAsync: jest.fn(async () => 0.3),
  setBrightnessAsync: jest.fn(async () => {}),
  restoreSystemBrightnessAsync: jest.fn(async () => {}),
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock("expo-camera", () => ({
  CameraView: () => null,
  useCameraPermissions: jest.fn(),
}));
jest.mock("@/src/platform/cardStorage", () => ({
  cardStorage: { getItem: () => null, setItem() {} },
}));

const card = {
  ...CLAIMS,
  community: { id: CLAIMS.communityId, name: "Vario Riders", logoUrl: null },
  membershipId: "1",
  role: "member" as const,
  photoUrl: null,
  credential: signCredential(CLAIMS, SERVER_SECRET),
  checkUrl: CHECK_URL,
};

beforeEach(() => {
  jest.clearAllMocks();
  focusManager.setFocused(true);
  secureStorage.setItem(
    "cardKey",
    JSON.stringify({ secretKey: DEVICE_SECRET, publicKey: CLAIMS.deviceKey }),
  );
});

test("the card signs a new code every half minute, on a screen that is bright and awake only in the foreground", async () => {
  renderScreen(<MembershipCard card={card} />);
  await screen.findByLabelText("Membership QR code");
  const shown = () => readCode(screen.UNSAFE_getByType(QRCode).props.value);
  const first = shown();
  expect(await verify(first.byDevice, CLAIMS.deviceKey)).toBe(true);
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await waitFor(() => expect(shown().shownAt).toBeGreaterThan(first.shownAt));

  expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(1);
  const [tag] = jest.mocked(activateKeepAwakeAsync).mock.lastCall;
  await act(async () => focusManager.setFocused(false));
  expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(0.3);
  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});

test("Android gets its brightness back from the system", async () => {
  const os = jest.replaceProperty(Platform, "OS", "android");
  brighten()();
  await waitFor(() =>
    expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalled(),
  );
  expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(1);
  os.restore();
});

function openScanner(permission) {
  const ask = jest.fn();
  jest
    .mocked(useCameraPermissions)
    .mockReturnValue([permission, ask, async () => permission]);
  renderScreen(<ScanScreen />);
  return ask;
}

test("the scanner says why before it asks for the camera", async () => {
  const ask = openScanner({ status: "undetermined", canAskAgain: true });
  await screen.findByText(/No picture is saved/);
  expect(ask).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole("button", { name: "Allow camera" }));
  expect(ask).toHaveBeenCalled();
});

test("once the system no longer asks, the scanner leads to Settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  openScanner({ status: "denied", canAskAgain: false });
  fireEvent.press(await screen.findByRole("button", { name: "Open Settings" }));
  expect(openSettings).toHaveBeenCalled();
});

test("the scanner has a torch, gives a verdict by touch too, and lets go of the camera in the background", async () => {
  openScanner({ status: "granted", granted: true });
  const camera = () => screen.UNSAFE_getByType(CameraView).props;
  fireEvent.press(await screen.findByRole("button", { name: "Turn torch on" }));
  expect(camera()).toMatchObject({
    enableTorch: true,
    barcodeScannerSettings: { barcodeTypes: ["qr"] },
  });

  act(() => camera().onBarcodeScanned({ type: "qr", data: "hello" }));
  expect(await screen.findByText("Not a card")).toBeTruthy();
  expect(notificationAsync).toHaveBeenCalledWith("error");

  act(() => focusManager.setFocused(false));
  expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
});
