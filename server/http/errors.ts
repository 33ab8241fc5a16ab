import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { Problem } from "@/core/problems";

// SQLite's, Node's and PostgreSQL's ways to say it.
const DISK_FULL = new Set(["SQLITE_FULL", "ENOSPC", "EDQUOT", "53100"]);

// A row's parent was deleted between the request's check and its write.
const PARENT_GONE = new Set(["SQLITE_CONSTRAINT_FOREIGNKEY", "23503"]);

function toProblem(error: FastifyError): Problem {
  if (error instanceof Problem) return error;
  if (DISK_FULL.has(error.code)) return new Problem("serverDiskFull");
  if (PARENT_GONE.has(error.code)) return new Problem("notFound");
  const status = error.statusCode ?? 500;
  if (status === 413) return new Problem("tooLarge");
  if (status === 429) return new Problem("rateLimited");
  if (status === 404) return new Problem("notFound");
  return new Problem(status < 500 ? "badRequest" : "unexpected");
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, params, status } = toProblem(error);
  if (status >= 500) request.log.error({ err: error }, "request failed");
  void reply.code(status).send({
    code,
    message: params.field ? `${params.field}: ${message}` : message,
    ...(Object.keys(params).length > 0 && { params }),
  });
}
