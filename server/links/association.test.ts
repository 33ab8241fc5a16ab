import { expect, onTestFinished, test } from "vitest";
import { readConfig } from "../config";
import { createTestServer } from "../testing/server";

const APPLE = "/.well-known/apple-app-site-association";
const ANDROID = "/.well-known/assetlinks.json";
const fingerprint = (pair) => Array(32).fill(pair).join(":");

async function start(settings) {
  const server = await createTestServer({ WEB_DIR: "public", ...settings });
  onTestFinished(() => server.close());
  return (url) => server.app.inject({ url, headers: { accept: "text/html" } });
}

test("the association files name the apps of the settings, to anyone", async () => {
  const get = await start({
    IOS_APP_ID: "ABCDE12345.org.example.klub",
    ANDROID_PACKAGE: "org.example.klub",
    ANDROID_CERT_SHA256: `${fingerprint("1A")}, ${"2b".repeat(32)}`,
  });
  const [apple, android] = [await get(APPLE), await get(ANDROID)];
  for (const { headers } of [apple, android])
    expect(headers["content-type"]).toMatch(/^application\/json/);
  expect(apple.json().applinks.details).toEqual([
    {
      appIDs: ["ABCDE12345.org.example.klub"],
      components: [
        { "/": "/invite/*" },
        { "/": "/claim/*" },
        { "/": "/community/*/post/*" },
      ],
    },
  ]);
  expect(android.json()).toEqual([
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: "org.example.klub",
        sha256_cert_fingerprints: [fingerprint("1A"), fingerprint("2B")],
      },
    },
  ]);
});

test("a server with no phone app has no such files", async () => {
  const get = await start({});
  for (const url of [APPLE, ANDROID])
    expect((await get(url)).statusCode).toBe(404);
});

test.each([
  ["IOS_APP_ID", "id.garasi.app"],
  ["ANDROID_PACKAGE", "Garasi"],
  ["ANDROID_CERT_SHA256", Array(20).fill("1A").join(":")],
])("%s refuses %s", (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(`${name} must`);
});
