import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { Linking } from "react-native";
import { toFix, type FixListener, type Locator } from "./location.types";

const TASK = "trip-recording";

// Platforms read these intervals differently, so every fix is asked for and `core` chooses.
const EVERY_FIX = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

let receive: FixListener | undefined;
let watching: Location.LocationSubscription | undefined;

// It rejects where the app was built without the permission, as Expo Go is.
const readBackground = () =>
  Location.getBackgroundPermissionsAsync().catch(() => undefined);

export const locator: Locator = {
  isPhone: true,

  async readAccess() {
    const { granted, status, canAskAgain } =
      await Location.getForegroundPermissionsAsync();
    if (granted)
      return (await readBackground())?.granted ? "always" : "whileOpen";
    return status === "undetermined" && canAskAgain ? "unasked" : "denied";
  },

  askForeground: () => Location.requestForegroundPermissionsAsync(),

  askBackground: async () =>
    (await readBackground())?.canAskAgain
      ? Location.requestBackgroundPermissionsAsync()
      : Linking.openSettings(),

  listen(listener) {
    receive = listener;
    defineTask<{ locations: Location.LocationObject[] }>(
      TASK,
      async ({ data, error }) => {
        if (!error) await listener(data.locations.map(toFix));
      },
    );
  },

  async start({ title, body }) {
    await locator.stop();
    if ((await locator.readAccess()) !== "always") {
      watching = await Location.watchPositionAsync(
        EVERY_FIX,
        (location) => void receive?.([toFix(location)]),
      );
      return;
    }
    await Location.startLocationUpdatesAsync(TASK, {
      ...EVERY_FIX,
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    });
  },

  async stop() {
    watching?.remove();
    watching = undefined;
    if (await Location.hasStartedLocationUpdatesAsync(TASK))
      await Location.stopLocationUpdatesAsync(TASK);
  },
};
