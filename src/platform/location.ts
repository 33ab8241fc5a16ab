import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState, Linking } from "react-native";
import { toFix, type FixListener, type Locator } from "./location.types";

type Notice = Parameters<Locator["start"]>[0];

const TASK = "trip-recording";

// Platforms read these intervals differently, so every fix is asked for and `core` chooses.
const EVERY_FIX = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

let receive: FixListener | undefined;
/** Set while fixes come only with the app open. */
let watching: { notice: Notice; end: () => void } | undefined;

// It rejects where the app was built without the permission, as Expo Go is.
const readBackground = () =>
  Location.getBackgroundPermissionsAsync().catch(() => undefined);

const startTask = ({ title, body }: Notice) =>
  Location.startLocationUpdatesAsync(TASK, {
    ...EVERY_FIX,
    activityType: Location.ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: title, notificationBody: body },
  });

function endWatch(): void {
  watching?.end();
  watching = undefined;
}

/** The permission may be given in the middle of a trip, which must then outlast the screen. */
async function moveToBackground(): Promise<void> {
  const watch = watching;
  if (!watch || (await locator.readAccess()) !== "always") return;
  if (watching !== watch) return;
  await startTask(watch.notice);
  endWatch();
}

// Android refuses until the app is in front again. The watch goes on, and the return tries anew.
const tryBackground = () => moveToBackground().catch(console.warn);

async function startWatch(notice: Notice): Promise<void> {
  const subscriptions = [
    await Location.watchPositionAsync(
      EVERY_FIX,
      (location) => void receive?.([toFix(location)]),
    ),
    AppState.addEventListener("change", (state) => {
      if (state === "active") void tryBackground();
    }),
  ];
  // A screen that locks by itself would end the fixes.
  activateKeepAwakeAsync(TASK).catch(console.warn);
  watching = {
    notice,
    end() {
      subscriptions.forEach((subscription) => subscription.remove());
      deactivateKeepAwake(TASK).catch(console.warn);
    },
  };
}

export const locator: Locator = {
  isPhone: true,

  async readAccess() {
    const { granted, status, canAskAgain, android, ios } =
      await Location.getForegroundPermissionsAsync();
    const isRough =
      android?.accuracy === "coarse" || ios?.accuracy === "reduced";
    if (granted && isRough) return "approximate";
    if (granted)
      return (await readBackground())?.granted ? "always" : "whileOpen";
    return status === "undetermined" && canAskAgain ? "unasked" : "denied";
  },

  askForeground: () => Location.requestForegroundPermissionsAsync(),

  askBackground: async () =>
    (await readBackground())?.canAskAgain
      ? Location.requestBackgroundPermissionsAsync().then(tryBackground)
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

  async start(notice) {
    await locator.stop();
    // With location switched off, Android would start the task and deliver nothing.
    if (!(await Location.hasServicesEnabledAsync()))
      await Location.enableNetworkProviderAsync();
    const always = (await locator.readAccess()) === "always";
    await (always ? startTask(notice) : startWatch(notice));
  },

  async stop() {
    endWatch();
    if (await Location.hasStartedLocationUpdatesAsync(TASK))
      await Location.stopLocationUpdatesAsync(TASK);
  },
};
