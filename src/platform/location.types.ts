import type { LocationObject } from "expo-location";
import type { Fix } from "@/core/trips/tracker";

export type LocationAccess =
  "unasked" | "denied" | "approximate" | "whileOpen" | "always";

export type FixListener = (fixes: Fix[]) => Promise<void>;

export interface Locator {
  /** A browser cannot record with the screen off, and has no settings page to open. */
  isPhone: boolean;
  readAccess: () => Promise<LocationAccess>;
  askForeground: () => Promise<unknown>;
  /** Asks, or opens the system's settings once it no longer asks. */
  askBackground: () => Promise<unknown>;
  /** Names the one receiver of fixes. Call it as the bundle loads. */
  listen: (listener: FixListener) => void;
  /** The words are for the notification that Android shows while it runs. */
  start: (notice: { title: string; body: string }) => Promise<void>;
  stop: () => Promise<void>;
}

export const toFix = ({
  coords,
  timestamp,
}: Pick<LocationObject, "timestamp"> & {
  coords: Pick<LocationObject["coords"], "latitude" | "longitude" | "accuracy">;
}): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracy: coords.accuracy,
  t: timestamp,
});
