import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";
import { locator } from "./location";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock("expo-location", () => ({
  Accuracy: {},
  ActivityType: {},
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const NOTICE = { title: "Recording", body: "Garasi" };
const LOCATION = {
  coords: { latitude: -6.2, longitude: 106.8, accuracy: 4 },
  timestamp: 1000,
};
const FIX = { lat: -6.2, lng: 106.8, accuracy: 4, t: 1000 };
const received = jest.fn();

function grant(foreground, background) {
  const answer = (status) => ({
    status,
    granted: status === "granted",
    canAskAgain: true,
  });
  Location.getForegroundPermissionsAsync.mockResolvedValue(answer(foreground));
  Location.getBackgroundPermissionsAsync.mockResolvedValue(answer(background));
}

beforeEach(() => {
  jest.resetAllMocks();
  activateKeepAwakeAsync.mockResolvedValue();
  deactivateKeepAwake.mockResolvedValue();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  jest.spyOn(AppState, "addEventListener").mockReturnValue({ remove() {} });
  locator.listen(received);
});

test.each([
  ["undetermined", "undetermined", "unasked"],
  ["denied", "denied", "denied"],
  ["granted", "denied", "whileOpen"],
  ["granted", "granted", "always"],
])("%s and %s read as %s", async (foreground, background, access) => {
  grant(foreground, background);
  expect(await locator.readAccess()).toBe(access);
});

test.each([
  { android: { accuracy: "coarse" } },
  { ios: { accuracy: "reduced" } },
])("%j reads as approximate", async (details) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
    ...details,
  });
  expect(await locator.readAccess()).toBe("approximate");
});

test("with the background permission, fixes come through the task", async () => {
  grant("granted", "granted");
  await locator.start(NOTICE);
  const [name, run] = defineTask.mock.calls[0];
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    name,
    expect.objectContaining({ foregroundService: expect.anything() }),
  );
  await run({ data: { locations: [LOCATION] }, error: null });
  expect(received).toHaveBeenCalledWith([FIX]);
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  await locator.stop();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(name);
});

test("without it, fixes come from a watcher", async () => {
  grant("granted", "denied");
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });
  await locator.start(NOTICE);
  Location.watchPositionAsync.mock.calls[0][1](LOCATION);
  await locator.stop();
  expect(received).toHaveBeenCalledWith([FIX]);
  expect(remove).toHaveBeenCalled();
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

test("a permission given in the middle of a trip moves it to the task, and lets the screen sleep", async () => {
  grant("granted", "denied");
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });
  await locator.start(NOTICE);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  grant("granted", "granted");
  AppState.addEventListener.mock.calls[0][1]("active");
  await new Promise((resolve) => setImmediate(resolve));
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  expect(remove).toHaveBeenCalled();
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test("a trip does not start while location stays switched off", async () => {
  grant("granted", "granted");
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.enableNetworkProviderAsync.mockRejectedValue(new Error("Refused"));
  await expect(locator.start(NOTICE)).rejects.toThrow("Refused");
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});
