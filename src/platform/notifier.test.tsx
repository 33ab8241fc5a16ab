import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { notifier } from "./notifier";

jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual(
    "expo-notifications/build/NotificationChannelManager.types",
  ),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const system = jest.mocked(Notifications);
const { parseTrigger } = jest.requireActual(
  "expo-notifications/build/scheduleNotificationAsync",
);
const lastRequest = () => system.scheduleNotificationAsync.mock.lastCall[0];
const tapOn = (path) => ({
  notification: { request: { content: { data: { path } } } },
});

afterEach(() => jest.restoreAllMocks());

test("what is scheduled reads back as it was planned", async () => {
  const at = Date.now() + 60_000;
  await notifier.schedule("tax:1", at, "Vario", "Due today", "/vehicle/1");
  expect(parseTrigger(lastRequest().trigger)).toEqual({
    type: "date",
    timestamp: at,
    channelId: "garasi",
  });
  system.getAllScheduledNotificationsAsync.mockResolvedValue([lastRequest()]);
  expect(await notifier.scheduled()).toEqual([
    { id: "tax:1", at, title: "Vario", body: "Due today", path: "/vehicle/1" },
  ]);
});

test("a time that has come is shown at once, also while the app is open", async () => {
  await notifier.schedule("post:1", Date.now(), "Club", "News");
  expect(parseTrigger(lastRequest().trigger)).toBeNull();
  const [{ handleNotification }] = system.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test("Android has its channel before it is asked for permission", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  system.requestPermissionsAsync.mockImplementation(async () => ({
    granted: system.setNotificationChannelAsync.mock.calls.length > 0,
  }));
  expect(await notifier.requestAccess()).toBe("granted");
});

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "askable"],
  [{ granted: false, canAskAgain: false }, "blocked"],
])("permission %j is %s", async (status, access) => {
  system.getPermissionsAsync.mockResolvedValue(status);
  expect(await notifier.access()).toBe(access);
});

test("hears the tap that launched the app, once, and later taps", () => {
  const remove = jest.fn();
  const listener = jest.fn();
  system.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  system.getLastNotificationResponse.mockReturnValue(tapOn("/vehicle/1"));
  const stop = notifier.onOpen(listener);
  expect(system.clearLastNotificationResponse).toHaveBeenCalled();
  system.addNotificationResponseReceivedListener.mock.lastCall[0](
    tapOn("/vehicle/2"),
  );
  expect(listener.mock.calls).toEqual([["/vehicle/1"], ["/vehicle/2"]]);
  stop();
  expect(remove).toHaveBeenCalled();
});
