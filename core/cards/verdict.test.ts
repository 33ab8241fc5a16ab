import { ed25519 } from "@noble/curves/ed25519.js";
import { base32nopad, hex } from "@scure/base";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { MINUTE_MS } from "../dates";
import { publicKeyOf } from "./format";
import { keyIdOf, readCode, shortName } from "./layout";
import { holderOf, serialOf } from "./serial";
import {
  CHECK_URL,
  CLAIMS,
  DEVICE_SECRET,
  NOW,
  SERVER_KEY,
  sampleLink,
  samplePrintedLink,
} from "./testing/sample";
import { judge } from "./verdict";

const SYNCED = "2027-03-13T10:00:00.000Z";
const member = {
  name: "Sari Wulandari",
  memberNo: "007",
  validUntil: "2027-03-31",
};

function check(link, { revocations = {}, asOf = null, ...checker } = {}) {
  return judge(readCode(link), {
    verificationData: { keys: [SERVER_KEY], revocations, asOf },
    communityId: CLAIMS.communityId,
    now: NOW,
    ...checker,
  });
}

describe("verdicts", () => {
  test("a fresh code is valid on the server, and valid as of the last sync on a phone", async () => {
    expect(await check(sampleLink())).toEqual({ kind: "valid", member });
    expect(await check(sampleLink(), { asOf: SYNCED })).toEqual({
      kind: "validAsOf",
      member,
      asOf: SYNCED,
    });
  });

  test.each([
    [-121_000, "stale"],
    [-120_000, "valid"],
    [120_000, "valid"],
    [121_000, "stale"],
  ])("a code checked %i ms after it was made is %s", async (age, kind) => {
    expect((await check(sampleLink(), { now: NOW + age })).kind).toBe(kind);
  });

  test("a checker whose clock is five minutes off refuses, and accepts once it is corrected", async () => {
    const link = sampleLink();
    expect(
      await check(link, { asOf: SYNCED, now: NOW + 5 * MINUTE_MS }),
    ).toEqual({
      kind: "stale",
    });
    expect((await check(link, { asOf: SYNCED })).kind).toBe("validAsOf");
  });

  test("valid until 31 March in Makassar holds at 23:59 there and ends at 00:00", async () => {
    const kindAt = async (instant) => {
      const now = Date.parse(instant);
      return (await check(sampleLink({ at: now }), { now })).kind;
    };
    expect(await kindAt("2027-03-31T15:59:59Z")).toBe("valid");
    expect(await kindAt("2027-03-31T16:00:00Z")).toBe("expired");
  });

  test("a card without a date does not expire", async () => {
    const now = Date.parse("2090-01-01");
    const link = sampleLink({ claims: { validUntil: null }, at: now });
    expect((await check(link, { now })).kind).toBe("valid");
  });

  test.each([
    ["community", ""],
    ["member", CLAIMS.holder],
    ["device", serialOf(CLAIMS.holder, CLAIMS.deviceKey)],
  ])(
    "revoking the %s voids earlier cards, not later ones",
    async (_, prefix) => {
      const kindWith = async (upTo) =>
        (await check(sampleLink(), { revocations: { [prefix]: upTo } })).kind;
      expect(await kindWith(CLAIMS.issuedAt)).toBe("revoked");
      expect(await kindWith(CLAIMS.issuedAt - 1)).toBe("valid");
    },
  );

  test("revoking another member or another device leaves a card valid", async () => {
    const revocations = {
      [holderOf("someone else")]: NOW,
      [serialOf(CLAIMS.holder, SERVER_KEY)]: NOW,
    };
    expect((await check(sampleLink(), { revocations })).kind).toBe("valid");
  });

  test("an old code of a revoked card names nobody", async () => {
    const link = sampleLink({ at: NOW - 3 * MINUTE_MS });
    expect(await check(link, { revocations: { "": NOW } })).toEqual({
      kind: "stale",
    });
  });

  test("another community's card is named as such, except where any will do", async () => {
    const link = sampleLink({ claims: { communityId: crypto.randomUUID() } });
    expect(await check(link)).toEqual({ kind: "otherCommunity" });
    expect((await check(link, { communityId: undefined })).kind).toBe("valid");
  });

  test("an unknown key needs a sync on a phone, and is a forgery on the server", async () => {
    const serverSecret = "03".repeat(32);
    const keyId = keyIdOf(publicKeyOf(serverSecret));
    const link = sampleLink({ claims: { keyId }, serverSecret });
    expect(await check(link, { asOf: SYNCED })).toEqual({ kind: "mustSync" });
    expect(await check(link)).toEqual({ kind: "notACard" });
  });

  test("a phone that has never synced must sync, but knows a stray QR", async () => {
    expect(await check(sampleLink(), { verificationData: null })).toEqual({
      kind: "mustSync",
    });
    expect(
      await check("https://example.com/#menu", { verificationData: null }),
    ).toEqual({
      kind: "notACard",
    });
  });
});

describe("forgeries", () => {
  const code = base32nopad.decode(sampleLink().split("#")[1]);
  const linkOf = (bytes) => `${CHECK_URL}#${base32nopad.encode(bytes)}`;
  const secrets = fc
    .uint8Array({ minLength: 32, maxLength: 32 })
    .map(hex.encode);
  const holds = (arbitrary, toLink, numRuns) =>
    fc.assert(
      fc.asyncProperty(arbitrary, async (value) => {
        expect(await check(toLink(value))).toEqual({ kind: "notACard" });
      }),
      { seed: 4, numRuns },
    );

  test("no changed bit verifies", async () => {
    expect((await check(linkOf(code))).kind).toBe("valid");
    const flip = (index, bit) => code.with(index, code[index] ^ (1 << bit));
    const bits = fc.array(fc.nat(7), {
      minLength: code.length,
      maxLength: code.length,
    });
    // Every byte is changed in each round, at a bit chosen by the seed.
    for (const round of fc.sample(bits, { seed: 4, numRuns: 2 })) {
      for (const [index, bit] of round.entries()) {
        expect(await check(linkOf(flip(index, bit)))).toEqual({
          kind: "notACard",
        });
      }
    }
  });

  test("a phone's code cannot pass as a printed one, nor the reverse", async () => {
    const serverSignature = code.subarray(-132, -68);
    const printed = base32nopad.decode(
      (await samplePrintedLink()).split("#")[1],
    );
    expect(await check(linkOf(printed))).toEqual({
      kind: "mustSync",
      printed: true,
    });
    for (const link of [
      linkOf(code.with(0, 2)),
      linkOf(code.subarray(0, -68)),
      linkOf(Uint8Array.of(2, ...code.subarray(1, 41), ...serverSignature)),
      linkOf(printed.with(0, 1)),
      await samplePrintedLink({}, DEVICE_SECRET),
    ]) {
      expect(await check(link)).toEqual({ kind: "notACard" });
    }
  });

  test("no truncation verifies", async () => {
    const link = sampleLink();
    for (let length = 0; length < link.length; length++) {
      expect(await check(link.slice(0, length))).toEqual({ kind: "notACard" });
    }
  });

  test("no added bytes verify", async () => {
    const tail = fc.uint8Array({ minLength: 1, maxLength: 80 });
    await holds(tail, (bytes) => linkOf(Uint8Array.of(...code, ...bytes)), 100);
  });

  test("no arbitrary text or bytes verify", async () => {
    await holds(fc.string({ unit: "binary", maxLength: 1200 }), String, 300);
    await holds(fc.uint8Array({ maxLength: 600, size: "max" }), linkOf, 500);
  });

  test("a credential with another device's signature fails", async () => {
    await holds(secrets, (deviceSecret) => sampleLink({ deviceSecret }), 20);
  });

  test("a credential signed by anyone but the server fails", async () => {
    await holds(secrets, (serverSecret) => sampleLink({ serverSecret }), 20);
  });

  test("a device key for which anyone can sign fails", async () => {
    const zero = ed25519.Point.ZERO.toBytes();
    const link = sampleLink({ claims: { deviceKey: hex.encode(zero) } });
    const forged = base32nopad.decode(link.split("#")[1]);
    forged.set([...zero, ...new Uint8Array(32)], forged.length - 64);
    expect(await check(linkOf(forged))).toEqual({ kind: "notACard" });
  });
});

test("any name and date come back as signed, the name cut between characters", () => {
  const dates = fc
    .date({
      min: new Date("1900-01-01"),
      max: new Date("9999-12-31"),
      noInvalidDate: true,
    })
    .map((date) => date.toISOString().slice(0, 10));
  fc.assert(
    fc.property(
      fc.string({ unit: "grapheme", maxLength: 80, size: "max" }),
      dates,
      (name, validUntil) => {
        const link = sampleLink({ claims: { name, validUntil } });
        const { claims } = readCode(link);
        expect(claims).toEqual({
          ...CLAIMS,
          validUntil,
          name: shortName(name),
        });
        expect(Buffer.byteLength(claims.name)).toBeLessThanOrEqual(60);
        expect(name.startsWith(claims.name.replace(/…$/, ""))).toBe(true);
      },
    ),
    { seed: 4, numRuns: 40 },
  );
});
