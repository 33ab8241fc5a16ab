import { normalizeIP } from "@fastify/rate-limit";
import type { FastifyRequest } from "fastify";

/** Where a request comes from. One IPv6 subscriber holds a whole /64, so that counts as one. */
export const networkOf = (request: FastifyRequest): string =>
  normalizeIP(request.ip, 64);
