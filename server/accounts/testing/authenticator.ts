import {
  createHash,
  generateKeyPairSync,
  randomBytes,
  sign,
} from "node:crypto";
import { isoCBOR } from "@simplewebauthn/server/helpers";
import {
  addPasskey,
  requestNewPasskey,
  requestPasskeySignIn,
} from "@/core/accounts/passkeys";
import type { Person, TestServer } from "../../testing/server";
import { hashToken, newToken } from "../tokens";

const sha256 = (data: string | Buffer) =>
  createHash("sha256").update(data).digest();
const [PRESENT, VERIFIED, ATTESTED] = [0x01, 0x04, 0x40];

export function pkce() {
  const codeVerifier = newToken();
  return { codeVerifier, codeChallenge: hashToken(codeVerifier) };
}

/** One passkey in software, for the refusals that Chromium's virtual authenticator cannot provoke. */
export function createAuthenticator(server: TestServer) {
  const { publicUrl } = server.context.config;
  const { publicKey, privateKey } = generateKeyPairSync("ec", {
    namedCurve: "P-256",
  });
  const rawId = randomBytes(16);
  const id = rawId.toString("base64url");

  const dataWith = (flags: number) =>
    Buffer.concat([
      sha256(new URL(publicUrl).hostname),
      Buffer.of(flags, 0, 0, 0, 0),
    ]);
  const clientData = (type: string, challenge: string, origin = publicUrl) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  const credentialOf = <Field extends string>(
    response: Record<Field, Uint8Array>,
  ) => ({
    id,
    rawId: id,
    type: "public-key" as const,
    response: Object.fromEntries(
      Object.entries<Uint8Array>(response).map(([field, bytes]) => [
        field,
        Buffer.from(bytes).toString("base64url"),
      ]),
    ) as Record<Field, string>,
  });

  /** The body for `addPasskey`. */
  async function create(person: Pick<Person, "call">) {
    const { codeVerifier, codeChallenge } = pkce();
    const { challenge } = await person.call(requestNewPasskey, {
      body: { codeChallenge },
    });
    const { x, y } = publicKey.export({ format: "jwk" });
    const coseKey = new Map<number, number | Uint8Array>([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x!, "base64url")],
      [-3, Buffer.from(y!, "base64url")],
    ]);
    const authData = Buffer.concat([
      dataWith(PRESENT | VERIFIED | ATTESTED),
      Buffer.alloc(16),
      Buffer.of(0, rawId.length),
      rawId,
      isoCBOR.encode(coseKey),
    ]);
    const credential = credentialOf({
      clientDataJSON: clientData("webauthn.create", challenge),
      attestationObject: isoCBOR.encode(
        new Map(Object.entries({ fmt: "none", attStmt: new Map(), authData })),
      ),
    });
    return { challenge, codeVerifier, credential };
  }

  /** The body for `verifyPasskey`. */
  async function get({
    origin = publicUrl,
    unlocked = true,
    key = privateKey,
  } = {}) {
    const { codeVerifier, codeChallenge } = pkce();
    const { challenge } = await server.anonymous.call(requestPasskeySignIn, {
      body: { codeChallenge },
    });
    const authenticatorData = dataWith(PRESENT | (unlocked ? VERIFIED : 0));
    const clientDataJSON = clientData("webauthn.get", challenge, origin);
    const signature = sign(
      "sha256",
      Buffer.concat([authenticatorData, sha256(clientDataJSON)]),
      key,
    );
    return {
      challenge,
      codeVerifier,
      credential: credentialOf({
        clientDataJSON,
        authenticatorData,
        signature,
      }),
    };
  }

  const addTo = async (person: Pick<Person, "call">) =>
    person.call(addPasskey, { body: await create(person) });

  return { create, get, addTo };
}
