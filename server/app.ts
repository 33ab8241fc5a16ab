import multipart from "@fastify/multipart";
import swagger from "@fastify/swagger";
import Fastify, { LogController, type FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { z } from "zod";
import { parseOrRefuse } from "@/core/problems/fromIssue";
import { route } from "@/core/route";
import type { Context } from "./context";
import { sendError } from "./http/errors";
import { registerGuards } from "./http/guards";
import { serve } from "./http/serve";
import { registerWebApp } from "./http/webApp";

const health = route({
  method: "GET",
  path: "/health",
  summary: "Whether the server and its database answer",
  public: true,
  response: z.object({ status: z.literal("ok") }),
});

export async function buildApp(context: Context): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: context.config.logLevel },
    trustProxy: context.config.trustProxy,
    logController: new LogController({ disableRequestLogging: true }),
  });
  app.setErrorHandler(sendError);
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (value) => {
    try {
      // A POST with no body means the same as one with `{}`.
      return {
        value: parseOrRefuse(
          schema,
          httpPart === "body" ? (value ?? {}) : value,
        ),
      };
    } catch (error) {
      return { error: error as Error };
    }
  });
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (value) =>
        JSON.stringify(schema.parse(value)),
  );

  await registerGuards(app, context);
  await app.register(multipart);
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: "Garasi", version: "1" },
      components: {
        securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
      },
      security: [{ bearer: [] }],
    },
  });

  serve(app, health, async () => {
    await context.db.selectFrom("secrets").select("name").limit(1).execute();
    return { status: "ok" as const };
  });
  app.get(
    "/openapi.json",
    { config: { public: true }, schema: { hide: true } },
    () => app.swagger(),
  );
  for (const feature of context.features) await feature.routes(app, context);
  await registerWebApp(app, context.config.webDir);
  return app;
}
