import multipart from "@fastify/multipart";
import swagger from "@fastify/swagger";
import Fastify, { LogController, type FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import type { Context } from "./context";
import { sendError } from "./http/errors";
import { registerGuards } from "./http/guards";
import { logSerializers } from "./http/logging";
import { registerSchemas } from "./http/schemas";
import { registerWebApp } from "./http/webApp";

/** Time for the largest upload on a poor mobile connection. */
const REQUEST_TIMEOUT_MS = 5 * 60 * 1000;

export async function buildApp(context: Context): Promise<FastifyInstance> {
  const { logLevel, trustProxy } = context.config;
  const app = Fastify({
    logger: { level: logLevel, serializers: logSerializers },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    // A request that arrives during shutdown on an open connection is still answered.
    return503OnClosing: false,
  });
  app.setErrorHandler(sendError);
  registerSchemas(app);
  if (logLevel === "debug") {
    app.addHook("onResponse", async (req, { statusCode, elapsedTime }) => {
      const ms = Math.round(elapsedTime);
      req.log.debug({ req, ip: req.ip, statusCode, ms }, "request");
    });
  }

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

  app.get(
    "/openapi.json",
    { config: { public: true }, schema: { hide: true } },
    () => app.swagger(),
  );
  for (const feature of context.features) await feature.routes(app, context);
  await registerWebApp(app, context.config.webDir);
  return app;
}
