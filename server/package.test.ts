import { isBuiltin } from "node:module";
import { build } from "esbuild";
import { expect, test } from "vitest";
import { dependencies } from "@/package.json";

// In the checkout a development library resolves too; in an installed package it stops the start.
test("the program imports only libraries that are installed with it", async () => {
  const { metafile } = await build({
    entryPoints: ["server/main.ts"],
    bundle: true,
    format: "esm",
    platform: "node",
    packages: "external",
    write: false,
    metafile: true,
  });
  const libraries = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports.map(({ path }) => path))
    .filter((path) => !isBuiltin(path))
    .map((path) => /^(@[^/]+\/)?[^/]+/.exec(path)![0]);
  expect(libraries).toContain("fastify");
  expect(libraries.filter((name) => !(name in dependencies))).toEqual([]);
});
