import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { NotificationAccess, Notifier } from "./notifier.types";

const CHANNEL_ID = "garasi";

// iOS drops the milliseconds and then throws on a date that is not ahead.
const SHORTEST_DELAY_MS = 2000;

// Without a handler, a notification that arrives while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows its permission prompt only once a channel exists. */
async function ensureChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Garasi",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

const accessOf = ({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationAccess =>
  granted ? "granted" : canAskAgain ? "askable" : "blocked";

export const notifier: Notifier = {
  async schedule(id, at, title, body, path = "/") {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      // iOS hands a date trigger back as an interval, so the time travels in the data.
      content: { title, body, sound: true, data: { at, path } },
      trigger:
        at - Date.now() < SHORTEST_DELAY_MS
          ? { channelId: CHANNEL_ID }
          : {
              type: Notifications.SchedulableTriggerInputTypes.DATE,
              date: at,
              channelId: CHANNEL_ID,
            },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async scheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      at: Number(content.data?.at),
      title: content.title ?? "",
      body: content.body ?? "",
      path: String(content.data?.path),
    }));
  },

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  access: async () => accessOf(await Notifications.getPermissionsAsync()),

  async requestAccess() {
    await ensureChannel();
    return accessOf(await Notifications.requestPermissionsAsync());
  },

  onOpen(listener) {
    const open = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const path = response.notification.request.content.data?.path;
      if (typeof path === "string") listener(path);
    };
    const subscription =
      Notifications.addNotificationResponseReceivedListener(open);
    open(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
