import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { parseOrRefuse } from "@/core/problems/fromIssue";

/** Compiles a schema to plain code at its first use, so that start-up pays for none. */
function compiledOnUse(schema: z.ZodType): () => z.ZodType {
  let compiled: z.ZodType | undefined;
  return () => (compiled ??= z.compile(schema));
}

/** Requests are checked, and answers trimmed, by the routes' zod schemas. */
export function registerSchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => {
    const compiled = compiledOnUse(schema);
    return (value) => {
      try {
        // A POST with no body means the same as one with `{}`.
        const given: unknown = httpPart === "body" ? (value ?? {}) : value;
        return { value: parseOrRefuse(compiled(), given) };
      } catch (error) {
        return { error: error as Error };
      }
    };
  });
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = compiledOnUse(schema);
    return (value) => JSON.stringify(compiled().parse(value));
  });
}
