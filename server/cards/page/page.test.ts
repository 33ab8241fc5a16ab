import { randomBytes } from "node:crypto";
import { runInNewContext } from "node:vm";
import sharp from "sharp";
import { afterAll, beforeAll, expect, test } from "vitest";
import { cardLink } from "@/core/cards/format";
import { checkCardForPage } from "@/core/cards/routes";
import { membershipAction } from "@/core/communities/actionRoutes";
import { editOwnDetails } from "@/core/communities/routes";
import { MINUTE_MS } from "@/core/dates";
import { uploadPicture } from "../../media/testing/pictures";
import { createTestServer } from "../../testing/server";
import { seedClub } from "../testing/holder";
import { SCRIPT } from "./assets";

let server, club;
beforeAll(async () => {
  server = await createTestServer();
  club = await seedClub(server, { name: "Sari <b>&</b>", memberNo: "VR-77" });
  // Noise is the worst case for a JPEG's size.
  const raw = { width: 256, height: 256, channels: 3 } as const;
  const bytes = await sharp(randomBytes(256 * 256 * 3), { raw })
    .png()
    .toBuffer();
  await club.member.call(editOwnDetails, {
    params: { id: club.membership.id },
    body: { photoUrl: await uploadPicture(server, club.member, { bytes }) },
  });
});
afterAll(() => server.close());

const markupFor = async (code) =>
  (await server.anonymous.send(checkCardForPage, { body: { code } })).body;

test("a fresh code shows the member in both languages, and the whole page stays under 50 KB", async () => {
  const markup = await markupFor(club.card.show());
  for (const part of [
    ">Valid<",
    ">Kartu berlaku<",
    "VR-77",
    "Vario Riders",
    "data:image/jpeg",
  ]) {
    expect(markup).toContain(part);
  }
  expect(markup).toContain("Sari &lt;b&gt;&amp;&lt;/b&gt;");
  expect(markup).not.toContain("<b>");

  let size = Buffer.byteLength(markup);
  for (const url of ["/c", "/c.js", "/c.css"]) {
    size += (await server.app.inject({ url })).rawPayload.length;
  }
  expect(size).toBeLessThan(50_000);
});

test.each([
  ["an old", 3 * MINUTE_MS, undefined, "Old code or wrong clock"],
  ["a forged", 0, "05".repeat(32), "Not a card"],
])("%s code shows nothing about the person", async (_, age, secret, title) => {
  const at = server.context.now() - age;
  const markup = await markupFor(
    cardLink(club.card, secret ?? club.member.secret, at),
  );
  expect(markup).toContain(title);
  expect(markup).not.toMatch(/Sari|VR-77|Vario|data:image/);
});

test("a revoked card shows no photo", async () => {
  await club.admin.call(membershipAction("remove"), {
    params: { id: club.membership.id },
    body: {},
  });
  const markup = await markupFor(club.card.show());
  expect(markup).toContain("Revoked");
  expect(markup).not.toContain("data:image");
});

test("a request that hangs ends in an error, and Try again asks once more", async () => {
  const parts = {
    checking: {},
    failed: {},
    result: {},
    language: {},
    retry: {},
  };
  const timers = [];
  let requests = 0;
  runInNewContext(`var onhashchange; ${SCRIPT}`, {
    document: { documentElement: {}, getElementById: (id) => parts[id] },
    navigator: { language: "en" },
    location: { pathname: "/c", hash: "#CODE" },
    AbortController,
    setTimeout: (run) => timers.push(run),
    clearTimeout() {},
    fetch: (_, { signal }) =>
      new Promise((_, fail) => {
        requests++;
        signal.onabort = fail;
      }),
  });
  expect(parts.checking.hidden).toBe(false);
  timers[0]();
  await expect.poll(() => parts.failed.hidden).toBe(false);
  expect(parts.checking.hidden).toBe(true);

  parts.retry.onclick();
  expect(parts.checking.hidden).toBe(false);
  expect(requests).toBe(2);
});
