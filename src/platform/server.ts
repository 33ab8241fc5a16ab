import Constants from "expo-constants";

const devHost = Constants.expoConfig?.hostUri?.split(":")[0];

/** The address built into the app. In development it is the computer that serves the bundle. */
export const defaultServerUrl: string =
  process.env.EXPO_PUBLIC_SERVER_URL ??
  (devHost
    ? `http://${devHost}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 3000}`
    : "");

export const canChooseServer: boolean = true;
