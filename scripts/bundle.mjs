import { existsSync, readdirSync, statSync } from "node:fs";
import { readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import zlib from "node:zlib";
import { root, run, unlessFresh } from "./shell.mjs";

const WEB = path.join(root, "dist", "web");

const filesUnder = (folder) =>
  readdirSync(folder, { recursive: true })
    .map((name) => path.join(folder, name))
    .filter((file) => statSync(file).isFile())
    .sort();

const sources = (...names) =>
  names
    .map((name) => path.join(root, name))
    .filter(existsSync)
    .flatMap((file) => (statSync(file).isDirectory() ? filesUnder(file) : file))
    .map((file) => path.relative(root, file))
    .filter((file) => !/\.test\.tsx?$|[\\/]testing[\\/]/.test(file));

/** The first part of each screen's path. Other paths are the server's, and the worker leaves them alone. */
function screenPaths() {
  const screens = ["app", "app/(tabs)"]
    .flatMap((folder) => readdirSync(path.join(root, folder)))
    .map((name) => path.parse(name).name)
    .filter((name) => /^[a-z]/.test(name));
  return new RegExp(`^/((${screens.join("|")})([/?].*)?|\\?.*)?$`);
}

/**
 * Expo's page waits for its stylesheet and all its scripts. That suits the service worker, which
 * has them. The page for a first visit paints at once, and the app fetches the common script later.
 */
async function writePages() {
  const page = await readFile(path.join(WEB, "index.html"), "utf8");
  await writeFile(path.join(WEB, "offline.html"), page);

  const [stylesheet] = page.match(/<link rel="stylesheet"[^>]*>/);
  const [common, url] = page.match(
    /<script src="([^"]*__common-[^"]*)" defer><\/script>/,
  );
  await writeFile(
    path.join(WEB, "index.html"),
    page
      .replace(stylesheet, `<meta name="common-script" content="${url}">`)
      .replace(common, stylesheet),
  );
}

async function writeServiceWorker() {
  const { generateSW } = await import("workbox-build");
  await generateSW({
    globDirectory: WEB,
    globPatterns: ["**/*"],
    // The default would skip SQLite's wasm, which lies under assets/node_modules.
    // Sentry is fetched only where a DSN is set.
    globIgnores: ["index.html", "metadata.json", "**/sentry-*.js"],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: "/offline.html",
    navigateFallbackAllowlist: [screenPaths()],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: path.join(WEB, "sw.js"),
  });
}

async function compress() {
  const quality = Number(process.env.BROTLI_QUALITY ?? 11);
  const files = filesUnder(WEB).filter((file) =>
    /\.(js|css|html|wasm|ttf)$/.test(file),
  );
  await Promise.all(
    files.map(async (file) => {
      const bytes = await readFile(file);
      const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: quality };
      await writeFile(
        `${file}.br`,
        await promisify(zlib.brotliCompress)(bytes, { params }),
      );
      await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes));
    }),
  );
}

export function buildWeb() {
  const inputs = sources(
    ...[
      "app",
      "assets",
      "core",
      "drizzle",
      "providers",
      "public",
      "src",
      "store",
      "index.ts",
    ],
    ...[
      "app.json",
      "app.config.ts",
      "babel.config.js",
      "metro.config.js",
      "tailwind.config.js",
    ],
    ...["package-lock.json", "scripts/bundle.mjs"],
  );
  return unlessFresh("dist/web/.built", inputs, async () => {
    await rm(WEB, { recursive: true, force: true });
    await run(
      "expo",
      ["export", "--platform", "web", "--output-dir", "dist/web"],
      { NODE_ENV: "production" },
    );
    await writePages();
    await writeServiceWorker();
    await compress();
  });
}

export async function buildServer(
  entry = "server/main.ts",
  outdir = "dist/server",
) {
  const { build } = await import("esbuild");
  await rm(path.join(root, outdir), { recursive: true, force: true });
  await build({
    absWorkingDir: root,
    entryPoints: { main: entry, worker: "server/work/worker.ts" },
    outdir,
    outExtension: { ".js": ".mjs" },
    bundle: true,
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node20",
    packages: "external",
  });
}
