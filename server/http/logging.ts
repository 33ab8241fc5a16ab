import type { FastifyRequest } from "fastify";

interface LoggedError {
  type: string;
  message: string;
  stack: string;
  [field: string]: unknown;
}

function describeError(error: Error & { code?: unknown }): LoggedError {
  return {
    type: error.name,
    message: error.message,
    stack: error.stack ?? "",
    code: error.code,
    cause: error.cause instanceof Error ? error.cause.message : undefined,
  };
}

/**
 * Logs name the route and the fault, never the data. A URL can hold an invite code or a
 * searched name, and a database error's other fields quote the row, a trip's points included.
 */
export const logSerializers = {
  req: (request: FastifyRequest) => ({
    method: request.method,
    route: request.routeOptions.url,
  }),
  err: describeError,
};
