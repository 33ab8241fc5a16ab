import { createHash } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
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

// There is no upgrade-insecure-requests: it would break plain http on a local network.
function pagePolicy({ webDir, sentryDsn }: Config): string {
  const crashReports = sentryDsn ? [new URL(sentryDsn).origin] : [];
  return Object.entries({
    "default-src": ["'self'"],
    "script-src": [
      "'self'",
      "'wasm-unsafe-eval'",
      ...inlineScriptHashes(webDir),
    ],
    // React Native for Web writes its styles into the page.
    "style-src": ["'self'", "'unsafe-inline'"],
    "img-src": ["'self'", "blob:", "data:"],
    "connect-src": ["'self'", "blob:", "data:", ...crashReports],
    "object-src": ["'none'"],
    "base-uri": ["'none'"],
    "form-action": ["'self'"],
    "frame-ancestors": ["'none'"],
  })
    .map(([directive, sources]) => `${directive} ${sources.join(" ")}`)
    .join("; ");
}

/** Made once. Answers of the API get only the few that bear on data, since each header costs time. */
export function securityHeaders(config: Config) {
  const always = {
    "x-content-type-options": "nosniff",
    ...(config.publicUrl.startsWith("https:") && {
      "strict-transport-security": "max-age=31536000",
    }),
  };
  return {
    api: {
      ...always,
      "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
      "cache-control": "no-store",
    },
    page: {
      ...always,
      "content-security-policy": pagePolicy(config),
      "x-frame-options": "DENY",
      "referrer-policy": "no-referrer",
      "cross-origin-opener-policy": "same-origin",
      "cross-origin-resource-policy": "same-origin",
      "permissions-policy": "camera=(self), geolocation=(self), microphone=()",
    },
  };
}
