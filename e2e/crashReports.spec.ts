import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { text as readBody } from "node:stream/consumers";
import type { Page } from "@playwright/test";
import { newDevice } from "./support/device";
import { runServer } from "./support/server";
import { choice, expect, test } from "./support/test";

const crash = (page: Page, message: string) =>
  page.evaluate(
    (words) =>
      void setTimeout(() => {
        throw new Error(words);
      }),
    message,
  );

test("with a DSN a crash is reported without personal data, and the app goes on when that fails", async ({
  browser,
}) => {
  const reports: string[] = [];
  const collector = createServer(async (request, response) => {
    reports.push(await readBody(request));
    response
      .writeHead(200, {
        "access-control-allow-origin": "*",
        connection: "close",
      })
      .end();
  }).listen(0, "127.0.0.1");
  await once(collector, "listening");
  const { port } = collector.address() as AddressInfo;
  const server = await runServer({
    SENTRY_DSN: `http://key@127.0.0.1:${port}/1`,
  });
  const ana = await server.signIn();
  const { page, context } = await newDevice(browser, server, ana);
  try {
    await page.goto("/settings?secret=in-the-address");
    await page.waitForFunction(
      () => "__SENTRY__" in globalThis && window.onerror,
    );
    await crash(
      page,
      `Lost at -6.208763 with ${ana.accessToken} of ${ana.email}`,
    );
    await expect
      .poll(() => reports.join())
      .toContain("Lost at -(number) with (id) of (e-mail)");
    for (const secret of [
      "6.208763",
      ana.accessToken,
      ana.email,
      "in-the-address",
    ]) {
      expect(reports.join()).not.toContain(secret);
    }

    await once(collector.close(), "close");
    const failed = page.waitForEvent("requestfailed", (request) =>
      request.url().includes(`:${port}/`),
    );
    await crash(page, "Nobody is listening");
    await failed;
    await choice(page, "Miles").click();
    await expect(choice(page, "Miles")).toBeChecked();
  } finally {
    collector.close();
    await context.close();
    await server.stop();
  }
});

test("with no DSN, Sentry is never fetched, and the page keeps to its security policy", async ({
  person,
}) => {
  const { page, context, installed } = await person({ path: "/health" });
  const fetched: string[] = [];
  context.on("request", (request) => fetched.push(request.url()));
  const violations: string[] = [];
  await page.exposeFunction("noteViolation", (blocked: string) =>
    violations.push(blocked),
  );
  await page.addInitScript(
    `addEventListener("securitypolicyviolation", (event) => noteViolation(event.blockedURI))`,
  );
  const asked = page.waitForResponse("/auth/info");
  await page.goto("/settings");
  await asked;
  await choice(page, "Miles").click();
  await expect(choice(page, "Miles")).toBeChecked();
  await installed();
  expect(fetched.filter((url) => url.includes("sentry"))).toEqual([]);
  expect(violations).toEqual([]);
});
