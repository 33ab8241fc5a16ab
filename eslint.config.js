const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

const TESTS = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**", "bench/**"];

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
