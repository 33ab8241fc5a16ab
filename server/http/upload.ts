import type { FastifyRequest } from "fastify";
import { MEGABYTE } from "@/core/media/limits";
import { Problem } from "@/core/problems";

export interface Upload {
  bytes: Buffer;
  filename: string;
  fields: Record<string, unknown>;
}

/** The one file of a multipart request, with the fields before and after it. */
export async function readUpload(
  request: FastifyRequest,
  maxBytes: number,
): Promise<Upload> {
  if (!request.isMultipart()) throw new Problem("fileMissing");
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
      else file = { bytes: await part.toBuffer(), filename: part.filename };
    }
  } catch (cause) {
    const { RequestFileTooLargeError } = request.server.multipartErrors;
    throw cause instanceof RequestFileTooLargeError
      ? new Problem("fileTooLarge", { megabytes: maxBytes / MEGABYTE })
      : new Problem("badRequest", {}, { cause });
  }
  if (!file) throw new Problem("fileMissing");
  return { ...file, fields: Object.fromEntries(fields) };
}
