import type { ConfigContext } from "expo/config";

const mapsKey = process.env.ANDROID_MAPS_KEY;

/** Adds to app.json what depends on the build's settings. */
export default ({ config }: ConfigContext) => ({
  ...config,
  plugins: [
    ...(config.plugins ?? []),
    ...(mapsKey
      ? [["react-native-maps", { androidGoogleMapsApiKey: mapsKey }]]
      : []),
    // It uploads source maps and symbols, and fails a release build that has no token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ["@sentry/react-native/expo"] : []),
  ],
  extra: { ...config.extra, hasAndroidMapsKey: !!mapsKey },
});
