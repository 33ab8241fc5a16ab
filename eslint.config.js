const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

const TESTS = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**", "bench/**"];
const ON_PHONES = ["index.ts", "{app,core,providers,src,store}/**/*.{ts,tsx}"];

// Lowest first. A layer may import only from those before it.
const APP_LAYERS = [
  "src/platform",
  "src/database",
  "src/services",
  "src/hooks",
  "src/components",
  "app",
];

const BARRED_IN_APP = [
  { group: ["@/server/*"], message: "The app never imports the server." },
  {
    regex: "^lucide-react-native$",
    allowTypeImports: true,
    message: "Import icons one by one: the barrel adds 2.4 MB.",
  },
];

// The types allow these, and Node and browsers have them, so nothing else would notice.
const NOT_IN_HERMES = [
  "*.toSorted",
  "*.throwIfAborted",
  "Array.fromAsync",
  "Map.groupBy",
  "Object.groupBy",
  "Intl.DisplayNames",
  "Intl.DurationFormat",
  "Intl.ListFormat",
  "Intl.Locale",
  "Intl.PluralRules",
  "Intl.RelativeTimeFormat",
  "Intl.Segmenter",
  "Intl.supportedValuesOf",
].map((name) => {
  const [object, property] = name.split(".");
  return {
    ...(object !== "*" && { object }),
    property,
    message: "Phones do not have it.",
  };
});

const BROWSER_ONLY = [
  "BroadcastChannel",
  "caches",
  "CompressionStream",
  "crypto",
  "DecompressionStream",
  "document",
  "indexedDB",
  "localStorage",
  "location",
  "navigator",
  "sessionStorage",
  "window",
].map((name) => ({
  name,
  message: "Phones do not have it. Use it in a web twin in src/platform.",
}));

const forbid = (files, patterns) => ({
  files,
  ignores: TESTS,
  rules: { "no-restricted-imports": ["error", { patterns }] },
});

module.exports = defineConfig([
  globalIgnores(["dist", "data", ".expo", "android", "ios", "test-results"]),
  expo,
  {
    // TypeScript checks imports, and these rules take most of the time of a run.
    rules: Object.fromEntries(
      [
        "namespace",
        "named",
        "default",
        "no-unresolved",
        "no-named-as-default",
        "no-named-as-default-member",
      ].map((rule) => [`import/${rule}`, "off"]),
    ),
  },
  {
    files: ["**/*.{js,mjs}"],
    languageOptions: { globals: globals.node },
    rules: { "expo/no-env-var-destructuring": "off" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: ON_PHONES,
    ignores: [...TESTS, "**/*.web.*"],
    rules: { "no-restricted-properties": ["error", ...NOT_IN_HERMES] },
  },
  {
    files: ON_PHONES,
    // Signing tries Web Crypto first, and has a library for where there is none.
    ignores: [...TESTS, "**/*.web.*", "core/cards/ed25519.ts"],
    rules: { "no-restricted-globals": ["error", ...BROWSER_ONLY] },
  },
  // Playwright's fixtures call their continuation `use`.
  {
    files: ["e2e/**", "bench/**"],
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
  forbid(
    ["core/**"],
    [
      {
        regex: "^(@/(?!core/)|node:|react|expo|kysely|drizzle|fastify)",
        message: "core is pure: no React, Expo, Node or database.",
      },
    ],
  ),
  forbid(
    ["server/**"],
    [
      {
        regex: "^@/(?!core/|server/)",
        message: "The server imports only core.",
      },
    ],
  ),
  forbid(["src/**", "store/**", "providers/**"], BARRED_IN_APP),
  ...APP_LAYERS.map((layer, index) =>
    forbid(
      [`${layer}/**`],
      [
        ...BARRED_IN_APP,
        ...APP_LAYERS.slice(index + 1).map((above) => ({
          group: [`@/${above}/*`],
          message: `${layer} may not import ${above}.`,
        })),
      ],
    ),
  ),
]);
