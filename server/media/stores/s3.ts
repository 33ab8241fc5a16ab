import { AwsClient } from "aws4fetch";
import type { S3Settings } from "../../config";
import type { MediaStore } from "./store";

const TIMEOUT_MS = 30_000;

export function createS3Store({
  bucketUrl,
  ...credentials
}: S3Settings): MediaStore {
  const client = new AwsClient({ ...credentials, service: "s3", retries: 3 });

  async function send(method: string, key: string, body?: Uint8Array) {
    const response = await client.fetch(`${bucketUrl}/${key}`, {
      method,
      body,
      headers: body && { "content-type": "image/jpeg" },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) return bytes;
    if (response.status === 404 && method !== "PUT") return null;
    throw new Error(
      `The S3 store answered ${method} with ${response.status}: ${bytes.toString("utf8", 0, 300)}`,
    );
  }

  return {
    put: async (key, bytes) => void (await send("PUT", key, bytes)),
    get: (key) => send("GET", key),
    remove: async (key) => void (await send("DELETE", key)),
  };
}
