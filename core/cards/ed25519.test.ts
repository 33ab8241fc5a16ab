import { createHash } from "node:crypto";
import { ed25519, ED25519_TORSION_SUBGROUP } from "@noble/curves/ed25519.js";
import { bytesToNumberLE, numberToBytesLE } from "@noble/curves/utils.js";
import { base32nopad, hex } from "@scure/base";
import { afterEach, expect, test, vi } from "vitest";
import { derivePublicKey, prepareToVerify, sign } from "./ed25519";
import { signCredential } from "./format";
import { readCode, unsignedCardLink } from "./layout";
import {
  CHECK_URL,
  CLAIMS,
  DEVICE_SECRET,
  NOW,
  SERVER_KEY,
  SERVER_SECRET,
  sampleLink,
  samplePrintedLink,
} from "./testing/sample";
import { judge } from "./verdict";

afterEach(() => {
  vi.unstubAllGlobals();
  vi.restoreAllMocks();
});

const getRandomValues = crypto.getRandomValues.bind(crypto);
const PLATFORMS = {
  "with Web Crypto's Ed25519": crypto,
  "in a browser whose Web Crypto lacks it": {
    getRandomValues,
    subtle: {
      importKey: () =>
        Promise.reject(new DOMException("", "NotSupportedError")),
    },
  },
  "with no Web Crypto": { getRandomValues },
};

const { BASE, Fn, ZERO } = ed25519.Point;

function codeToSign(deviceKey = CLAIMS.deviceKey) {
  const credential = signCredential({ ...CLAIMS, deviceKey }, SERVER_SECRET);
  return unsignedCardLink({ checkUrl: CHECK_URL, credential }, NOW);
}

/** Signed by the device's own key, with a point of small order added to R or the group's order to S. */
function oddlySigned({ addToR = ZERO, addToS = 0n }) {
  const { toSign, withSignature } = codeToSign();
  const { scalar, pointBytes } = ed25519.utils.getExtendedPublicKey(
    hex.decode(DEVICE_SECRET),
  );
  const R = BASE.multiply(7n).add(addToR).toBytes();
  const k = bytesToNumberLE(
    createHash("sha512").update(R).update(pointBytes).update(toSign).digest(),
  );
  return withSignature(
    Uint8Array.of(
      ...R,
      ...numberToBytesLE(Fn.create(7n + k * scalar) + addToS, 32),
    ),
  );
}

function damaged(link, index) {
  const code = base32nopad.decode(link.split("#")[1]);
  return `#${base32nopad.encode(code.with(index, code.at(index) ^ 4))}`;
}

const printed = await samplePrintedLink();
const weakKeys = [
  ...ED25519_TORSION_SUBGROUP,
  `ee${"ff".repeat(30)}7f`,
  `01${"00".repeat(30)}80`,
];
const CASES = [
  [sampleLink(), "valid"],
  [printed, "mustSync"],
  [oddlySigned({}), "valid"],
  [
    oddlySigned({ addToR: ed25519.Point.fromHex(ED25519_TORSION_SUBGROUP[1]) }),
    "valid",
  ],
  ...[
    oddlySigned({ addToS: Fn.ORDER }),
    sampleLink({ serverSecret: DEVICE_SECRET }),
    sampleLink({ deviceSecret: SERVER_SECRET }),
    ...[22, -1, -40, -70].flatMap((index) => [
      damaged(sampleLink(), index),
      damaged(printed, index),
    ]),
    ...weakKeys.map((key) =>
      codeToSign(key).withSignature(
        Uint8Array.of(...ZERO.toBytes(), ...new Uint8Array(32)),
      ),
    ),
  ].map((link) => [link, "notACard"]),
];

const verificationData = { keys: [SERVER_KEY], revocations: {}, asOf: null };
const kindOf = async (link) =>
  (await judge(readCode(link), { verificationData, now: NOW })).kind;

test.each(Object.keys(PLATFORMS))(
  "codes and verdicts are the same %s",
  async (platform) => {
    const unsigned = codeToSign();
    vi.stubGlobal("crypto", PLATFORMS[platform]);
    expect(await derivePublicKey(DEVICE_SECRET)).toBe(CLAIMS.deviceKey);
    expect(await sign(unsigned, DEVICE_SECRET)).toBe(CASES[0][0]);

    await prepareToVerify();
    expect(await Promise.all(CASES.map(([link]) => kindOf(link)))).toEqual(
      CASES.map(([, kind]) => kind),
    );
  },
);

test("the platform does the work where it can", async () => {
  const [signs, verifies] = ["sign", "verify"].map((name) =>
    vi.spyOn(crypto.subtle, name),
  );
  expect(await kindOf(await sign(codeToSign(), DEVICE_SECRET))).toBe("valid");
  expect(signs).toHaveResolvedTimes(1);
  expect(verifies.mock.settledResults.map(({ value }) => value)).toEqual([
    true,
    true,
  ]);
});
