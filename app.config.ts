import type { ConfigContext, ExpoConfig } from "expo/config";
import {
  CodeGenerator,
  withAppDelegate,
  withEntitlementsPlist,
} from "expo/config-plugins";
import appPaths from "./core/links/appPaths.json";

const mapsKey = process.env.ANDROID_MAPS_KEY;
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;

/** All notifications are local, and a free Apple account cannot sign an app that asks for push. */
const withoutPush = (config: ExpoConfig) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });

const START_REACT_HOST = `    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())`;

/**
 * With scenes, Expo starts JavaScript when a window connects. A launch for a background task has
 * no window, so the task would wait forever. The window, when one comes, uses the same host.
 */
const withBackgroundLaunch = (config: ExpoConfig) =>
  withAppDelegate(config, (delegate) => {
    delegate.modResults.contents = CodeGenerator.mergeContents({
      src: delegate.modResults.contents,
      newSrc: START_REACT_HOST,
      tag: "background-launch",
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      comment: "//",
    }).contents;
    return delegate;
  });

/** Claims the server's invite, claim and post links. */
function withLinks(config: ExpoConfig): ExpoConfig {
  if (!serverUrl) return config;
  if (!/^https?:\/\//i.test(serverUrl) || !URL.canParse(serverUrl))
    throw new Error(
      "EXPO_PUBLIC_SERVER_URL must be an address like https://garasi.example.org",
    );
  const { protocol, host, port } = new URL(serverUrl);
  // The systems verify a claim only over https, on its usual port.
  if (protocol !== "https:" || port) return config;
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: "VIEW",
          autoVerify: true,
          category: ["BROWSABLE", "DEFAULT"],
          data: appPaths.map((path) => ({
            scheme: "https",
            host,
            pathPattern: path.replaceAll("*", ".*"),
          })),
        },
      ],
    },
  };
}

/** Adds to app.json what depends on the build's settings. */
export default ({ config }: ConfigContext) =>
  [withLinks, withoutPush, withBackgroundLaunch].reduce(
    (result, change) => change(result),
    {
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
    } as ExpoConfig,
  );
