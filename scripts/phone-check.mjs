// Generates the iOS and Android projects in a copy, with no phone SDK, and checks them.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import plist from "@expo/plist";
import configPlugins from "expo/config-plugins.js";
import { root } from "./shell.mjs";

const HOST = "garasi.example.org";
const INPUTS = [
  "app.json",
  "app.config.ts",
  "package.json",
  "assets",
  "core/links",
  "scripts",
];

const copy = mkdtempSync(path.join(tmpdir(), "garasi-phone-"));
process.on("exit", () => rmSync(copy, { recursive: true }));
for (const name of INPUTS)
  cpSync(path.join(root, name), path.join(copy, name), { recursive: true });
symlinkSync(
  path.join(root, "node_modules"),
  path.join(copy, "node_modules"),
  "junction",
);
execFileSync(process.execPath, ["scripts/phone-prebuild.mjs"], {
  cwd: copy,
  env: { ...process.env, CI: "1", EXPO_PUBLIC_SERVER_URL: `https://${HOST}/` },
});

const read = (name) => readFileSync(path.resolve(copy, name), "utf8");
const readPlist = (name) => plist.default.parse(read(`ios/Garasi/${name}`));
const info = readPlist("Info.plist");
const { Manifest } = configPlugins.AndroidConfig;
const android = await Manifest.readAndroidManifestAsync(
  path.join(copy, "android/app/src/main/AndroidManifest.xml"),
);
const attribute = (name) => (element) => element.$?.[`android:${name}`];
const shortNames = (elements) =>
  elements
    .map((element) => attribute("name")(element).split(".").at(-1))
    .sort();

test("the server's dependencies stay as they were", () => {
  assert.equal(read("package.json"), read(path.join(root, "package.json")));
});

test("iOS uses scenes, and starts JavaScript without one", () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, "EXExpoAppSceneDelegate");
  const delegate = read("ios/Garasi/AppDelegate.swift");
  assert.match(delegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.match(delegate, /rootViewFactory\.initializeReactHost\(/);
  assert.doesNotMatch(delegate, /startReactNative\(/);
});

test("iOS may check for posts and record a trip in the background", () => {
  assert.deepEqual(info.UIBackgroundModes.sort(), [
    "fetch",
    "location",
    "processing",
  ]);
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
    "com.expo.modules.backgroundtask.processing",
  ]);
});

test("iOS gives its reason for each permission, in both languages", () => {
  const keys = Object.keys(info).filter((key) =>
    key.endsWith("UsageDescription"),
  );
  assert.deepEqual(
    keys.map((key) => key.replace(/^NS|UsageDescription$/g, "")).sort(),
    [
      "Camera",
      "LocationAlways",
      "LocationAlwaysAndWhenInUse",
      "LocationWhenInUse",
      "Motion",
      "PhotoLibrary",
    ],
  );
  const indonesian = read("ios/Garasi/Supporting/id.lproj/InfoPlist.strings");
  for (const key of keys) {
    assert.match(info[key], /^Garasi /);
    assert.match(indonesian, new RegExp(key));
  }
});

// Libraries add those for notifications and the network's state when Gradle merges their manifests.
test("Android asks for the permissions that the app uses, and no others", () => {
  const asked = android.manifest["uses-permission"].filter(
    ({ $ }) => $["tools:node"] !== "remove",
  );
  assert.deepEqual(shortNames(asked), [
    "ACCESS_BACKGROUND_LOCATION",
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  const application = Manifest.getMainApplicationOrThrow(android);
  assert.equal(attribute("allowBackup")(application), "false");
});

test("iOS claims the server's links, and asks for no push", () => {
  assert.deepEqual(Object.entries(readPlist("Garasi.entitlements")), [
    ["com.apple.developer.associated-domains", [`applinks:${HOST}`]],
  ]);
});

test("Android claims the server's invite, claim and post links", () => {
  const filters = Manifest.getMainActivityOrThrow(android)["intent-filter"];
  const { action, category, data } = filters.find(attribute("autoVerify"));
  assert.deepEqual(shortNames([...action, ...category]), [
    "BROWSABLE",
    "DEFAULT",
    "VIEW",
  ]);
  assert.deepEqual(
    data.map(
      ({ $ }) =>
        `${$["android:scheme"]}://${$["android:host"]}${$["android:pathPattern"]}`,
    ),
    ["invite/.*", "claim/.*", "community/.*/post/.*"].map(
      (pattern) => `https://${HOST}/${pattern}`,
    ),
  );
});

test("both take the passkey page's redirect", () => {
  assert.ok(configPlugins.IOSConfig.Scheme.hasScheme("garasi", info));
  assert.ok(configPlugins.AndroidConfig.Scheme.hasScheme("garasi", android));
});
