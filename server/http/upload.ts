import type { FastifyReply } from "fastify";
import { MEGABYTE } from "@/core/media/limits";
import { Problem } from "@/core/problems";

export interface Upload {
  bytes: Buffer;
  filename: string;
  fields: Record<string, unknown>;
}

/** Uploads wait in memory until they are answered. One account cannot take all the room. */
export const UPLOAD_ROOM = { process: 256 * MEGABYTE, account: 48 * MEGABYTE };

const held = new Map<string, number>();

function hold(key: string, bytes: number): number {
  const total = (held.get(key) ?? 0) + bytes;
  if (total > 0) held.set(key, total);
  else held.delete(key);
  return total;
}

async function readWithinRoom(
  file: AsyncIterable<Buffer>,
  { request, raw }: FastifyReply,
): Promise<Buffer> {
  const account = request.caller?.userId ?? request.ip;
  const chunks: Buffer[] = [];
  let size = 0;
  try {
    for await (const chunk of file) {
      chunks.push(chunk);
      size += chunk.length;
      const [own, all] = [hold(account, chunk.length), hold("", chunk.length)];
      if (own > UPLOAD_ROOM.account || all > UPLOAD_ROOM.process)
        throw new Problem("rateLimited");
    }
    return Buffer.concat(chunks);
  } finally {
    const release = () => [account, ""].forEach((key) => hold(key, -size));
    if (raw.destroyed) release();
    else raw.once("close", release);
  }
}

/** The one file of a multipart request, with the fields before and after it. */
export async function readUpload(
  reply: FastifyReply,
  maxBytes: number,
): Promise<Upload> {
  const { request } = reply;
  if (!request.isMultipart()) throw new Problem("fileMissing");
  const { RequestFileTooLargeError } = request.server.multipartErrors;
  const fields = new Map<string, unknown>();
  let file: Omit<Upload, "fields"> | undefined;
  try {
    const limits = {
      files: 1,
      fileSize: maxBytes,
      fields: 20,
      fieldSize: 16_384,
    };
    for await (const part of request.parts({ limits })) {
      if (part.type === "field") fields.set(part.fieldname, part.value);
      else {
        const bytes = await readWithinRoom(part.file, reply);
        if (part.file.truncated) throw new RequestFileTooLargeError();
        file = { bytes, filename: part.filename };
      }
    }
  } catch (cause) {
    if (cause instanceof Problem) throw cause;
    throw cause instanceof RequestFileTooLargeError
      ? new Problem("fileTooLarge", { megabytes: maxBytes / MEGABYTE })
      : new Problem("badRequest", {}, { cause });
  }
  if (!file) throw new Problem("fileMissing");
  return { ...file, fields: Object.fromEntries(fields) };
}
