import { createHash, createPublicKey, verify } from "node:crypto";
import { readFileSync } from "node:fs";
import { base32nopad } from "@scure/base";
import { expect, test } from "vitest";
import { readCode } from "./layout";
import { holderOf, serialOf } from "./serial";
import {
  PRINTED_CLAIMS,
  SERVER_KEY,
  sampleLink,
  samplePrintedLink,
} from "./testing/sample";
import { judge } from "./verdict";

const page = readFileSync("docs/reference/card-format.md", "utf8");
const block = (name) => page.match(new RegExp(`\`\`\`${name}\n([^\`]+)\n`))[1];
const link = block("link");
const bytes = Buffer.from(base32nopad.decode(link.split("#")[1]));

test("the manual's example is what the code makes", () => {
  expect(link).toBe(sampleLink());
  expect(block("key")).toBe(SERVER_KEY);
  const listed = block("bytes")
    .split("\n")
    .map((line) => line.slice(18).split(" ")[0]);
  expect(listed.join("")).toBe(bytes.toString("hex"));
});

function isSigned(context, at, publicKey, code = bytes) {
  const jwk = {
    kty: "OKP",
    crv: "Ed25519",
    x: publicKey.toString("base64url"),
  };
  const message = Buffer.concat([Buffer.from(context), code.subarray(0, at)]);
  return verify(
    null,
    message,
    createPublicKey({ key: jwk, format: "jwk" }),
    code.subarray(at, at + 64),
  );
}

test("it verifies by the manual's layout with Node's own Ed25519", () => {
  expect(
    isSigned(
      "garasi-credential",
      bytes.length - 132,
      Buffer.from(block("key"), "hex"),
    ),
  ).toBe(true);
  expect(
    isSigned("garasi-code", bytes.length - 64, bytes.subarray(29, 61)),
  ).toBe(true);
  expect(bytes.readUInt32BE(65)).toBe(20270331);
  expect(bytes.toString("utf8", 71 + bytes[70], bytes.length - 132)).toBe(
    "Sari Wulandari",
  );
  expect(holderOf("id")).toBe(
    createHash("sha256").update("id").digest("hex").slice(0, 16),
  );
});

test("it has the serial and the verdicts that the manual gives", async () => {
  const code = readCode(link);
  const kindAt = async (time, revocations = {}) =>
    (
      await judge(code, {
        verificationData: { keys: [SERVER_KEY], revocations, asOf: null },
        now: Date.parse(`2027-03-14T${time}Z`),
      })
    ).kind;
  expect(page).toContain(
    `\`${serialOf(code.claims.holder, code.claims.deviceKey)}\``,
  );
  expect(await kindAt("02:01:00")).toBe("valid");
  expect(await kindAt("02:03:00")).toBe("stale");
  expect(
    await kindAt("02:01:00", JSON.parse(page.match(/revocation `(.+?)`/)[1])),
  ).toBe("revoked");
});

test("the manual's printed code is what the code makes, and verifies by its layout", async () => {
  expect(block("printed")).toBe(await samplePrintedLink());
  const code = Buffer.from(base32nopad.decode(block("printed").split("#")[1]));
  expect(
    isSigned("garasi-printed", 41, Buffer.from(block("key"), "hex"), code),
  ).toBe(true);
  expect(code.toString("hex", 21, 37)).toBe(
    PRINTED_CLAIMS.membershipId.replaceAll("-", ""),
  );
  expect(code.readUInt32BE(37)).toBe(PRINTED_CLAIMS.printedAt);
});
