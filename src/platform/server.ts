const builtIn = process.env.EXPO_PUBLIC_SERVER_URL;

/** The address built into the app. Without one, the Sign-in screen asks for it. */
export const defaultServerUrl: string = builtIn ? new URL(builtIn).origin : "";

export const canChooseServer: boolean = true;
