import type { ConfigContext, ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins";

const mapsKey = process.env.ANDROID_MAPS_KEY;

/** All notifications are local, and a free Apple account cannot sign an app that asks for push. */
const withoutPush = (config: ExpoConfig) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });

/** Adds to app.json what depends on the build's settings. */
export default ({ config }: ConfigContext) =>
  withoutPush({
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
  } as ExpoConfig);
