import { createHash } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import type { FastifyHelmetOptions } from "@fastify/helmet";
import type { Config } from "../config";

/** The app's page may run the inline scripts that it was built with, and no others. */
function inlineScriptHashes(webDir: string | undefined): string[] {
  const page = webDir && path.join(webDir, "index.html");
  if (!page || !existsSync(page)) return [];
  return [
    ...readFileSync(page, "utf8").matchAll(
      /<script[^>]*>((?!<\/script>)[^]+?)<\/script>/g,
    ),
  ].map(
    ([, script = ""]) =>
      `'sha256-${createHash("sha256").update(script).digest("base64")}'`,
  );
}

/** For pages only: Helmet builds its headers for each request, and none of them bears on JSON. */
export function pageHelmet({
  webDir,
  sentryDsn,
  publicUrl,
}: Config): FastifyHelmetOptions {
  const crashReports = sentryDsn ? [new URL(sentryDsn).origin] : [];
  return {
    global: false,
    contentSecurityPolicy: {
      // The defaults have upgrade-insecure-requests, which breaks plain http on a local network.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: [
          "'self'",
          "'wasm-unsafe-eval'",
          ...inlineScriptHashes(webDir),
        ],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "blob:", "data:"],
        connectSrc: ["'self'", "blob:", "data:", ...crashReports],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: publicUrl.startsWith("https:") && {
      includeSubDomains: false,
    },
    xFrameOptions: { action: "deny" },
  };
}

/** Helmet has no setting for this one. */
export const PAGE_HEADERS = {
  "permissions-policy": "camera=(self), geolocation=(self), microphone=()",
};

export const API_HEADERS = {
  "cache-control": "no-store",
  "x-content-type-options": "nosniff",
};
