import type { FastifyReply } from "fastify";
import { MEGABYTE } from "@/core/media/limits";
import { Problem } from "@/core/problems";
import { bodyCounter } from "./bodyBudget";

export interface Upload {
  bytes: Buffer;
  filename: string;
  fields: Record<string, unknown>;
}

async function readCounted(
  file: AsyncIterable<Buffer>,
  reply: FastifyReply,
): Promise<Buffer> {
  const countedAlready = reply.request.headers["content-length"];
  const count = countedAlready ? undefined : bodyCounter(reply);
  const chunks: Buffer[] = [];
  for await (const chunk of file) {
    count?.(chunk.length);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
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
        const bytes = await readCounted(part.file, reply);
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
