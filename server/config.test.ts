import { expect, test } from "vitest";
import { readConfig } from "./config";
import { createTestServer } from "./testing/server";

const https = {
  PUBLIC_URL: "https://garasi.example.org/",
  SMTP_URL: "smtp://127.0.0.1:1",
};

test("needs no setting, and treats an empty one as not set", () => {
  expect(
    readConfig({ PORT: "", DATABASE_URL: " ", S3_BUCKET: "" }),
  ).toMatchObject({
    port: 3000,
    host: "127.0.0.1",
    publicUrl: "http://localhost:3000",
    databaseUrl: undefined,
    s3: undefined,
    trustProxy: false,
  });
});

test.each([
  [{ PORT: "eighty" }, "PORT must be a whole number from 0 to 65535"],
  [{ RATE_LIMIT: "0" }, "RATE_LIMIT must be a whole number"],
  [{ PUBLIC_URL: "garasi.example.org" }, "PUBLIC_URL must be an address like"],
  [{ PUBLIC_URL: "http://example.org/garasi" }, "PUBLIC_URL must have no path"],
  [{ PUBLIC_URL: https.PUBLIC_URL }, "SMTP_URL is needed"],
  [{ TRUST_PROXY: "true" }, "TRUST_PROXY must list"],
  [{ TRUST_PROXY: "10.0.0.0/33" }, "TRUST_PROXY must list"],
  [{ S3_BUCKET: "photos" }, "S3_ENDPOINT is needed"],
  [{ PORT: "-1", LOG_LEVEL: "loud" }, /PORT must.*\n.*LOG_LEVEL must/],
])("refuses %j and names the setting", (env, message) => {
  expect(() => readConfig(env)).toThrow(message);
});

test("never repeats a value, which may hold a password", () => {
  expect(() => readConfig({ DATABASE_URL: "mysql://me:hunter2@db/x" })).toThrow(
    /^(?!.*hunter2).*DATABASE_URL/s,
  );
});

test.each([
  ["with no proxy", {}, "127.0.0.1", "127.0.0.1"],
  ["behind https on the same machine", https, "127.0.0.1", "203.0.113.9"],
  [
    "from a stranger who claims to be the proxy",
    https,
    "198.51.100.7",
    "198.51.100.7",
  ],
  [
    "behind a listed proxy",
    { TRUST_PROXY: "10.0.0.0/8, ::1" },
    "10.1.2.3",
    "203.0.113.9",
  ],
])("finds the client's address %s", async (_, env, remoteAddress, expected) => {
  const server = await createTestServer(env);
  server.app.get(
    "/address",
    { config: { public: true } },
    (request) => request.ip,
  );
  // The client made up the first entry, and the proxy added the second.
  const headers = { "x-forwarded-for": "192.0.2.1, 203.0.113.9" };
  const response = await server.app.inject({
    url: "/address",
    remoteAddress,
    headers,
  });
  await server.close();
  expect(response.body).toBe(expected);
});
