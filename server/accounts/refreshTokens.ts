import { createHmac } from "node:crypto";
import { loadSecret, readSetting } from "../database/secrets";
import type { Database } from "../database/types";
import { hashToken, newToken } from "./tokens";

const SECRET = "refreshTokens";

async function signed(db: Database, content: string): Promise<string> {
  const secret =
    (await readSetting(db, SECRET)) ?? (await loadSecret(db, SECRET));
  return `${content}.${createHmac("sha256", secret).update(content).digest("base64url")}`;
}

/** It carries its signed time of issue, by which a restored server knows those from after its backup. */
export const newRefreshToken = (
  db: Database,
  family: string,
  now: number,
): Promise<string> => signed(db, `${family}.${newToken()}.${now.toString(36)}`);

export async function wasIssuedAfter(
  db: Database,
  token: string,
  instant: number,
): Promise<boolean> {
  const [family, random, issuedAt = ""] = token.split(".");
  const genuine = await signed(db, `${family}.${random}.${issuedAt}`);
  // Hashes are compared, so that the time taken says nothing of the signature.
  return (
    hashToken(genuine) === hashToken(token) && parseInt(issuedAt, 36) > instant
  );
}
