import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { Problem } from "@/core/problems";

const FINGERPRINTED = /[.-][0-9a-f]{32}[.@]/;

/** Serves the exported app. A browser that asks for a screen's path gets the app's one page. */
export async function registerWebApp(
  app: FastifyInstance,
  root: string | undefined,
): Promise<void> {
  await app.register(async (scope) => {
    if (root) {
      scope.addHook("onRoute", (route) => {
        route.config = { ...route.config, public: true };
      });
      await scope.register(fastifyStatic, {
        root,
        wildcard: false,
        preCompressed: true,
        cacheControl: false,
        setHeaders: (response, file) =>
          response.header(
            "cache-control",
            FINGERPRINTED.test(file)
              ? "public, max-age=31536000, immutable"
              : "no-cache",
          ),
      });
    }
    scope.setNotFoundHandler((request, reply) => {
      if (
        !root ||
        request.method !== "GET" ||
        !request.headers.accept?.includes("text/html")
      ) {
        throw new Problem("notFound");
      }
      return reply.sendFile("index.html");
    });
  });
}
