const { transform } = require("jest-expo/jest-preset");

const SOURCES = "\\.[jt]sx?$";

module.exports = {
  preset: "jest-expo",
  testMatch: ["<rootDir>/src/**/*.test.tsx"],
  modulePathIgnorePatterns: ["<rootDir>/dist"],
  setupFiles: ["<rootDir>/src/testing/nativeModules.js"],
  // With a cold cache, a file's first test also compiles what it draws.
  testTimeout: 240_000,
  transform: {
    "\\.mjs$": "babel-jest",
    // Metro resolves `import()` itself; Jest needs it turned into `require`.
    [SOURCES]: [
      "babel-jest",
      {
        ...transform[SOURCES][1],
        caller: {
          ...transform[SOURCES][1].caller,
          supportsReactCompiler: true,
        },
        plugins: ["@babel/plugin-transform-dynamic-import"],
      },
    ],
  },
  transformIgnorePatterns: [
    "/node_modules/(?!(@?react-native|@?expo|standard-navigation|nativewind|@noble|@scure|@shopify|@gorhom|@sentry|lucide|cborg|uuid|p-queue|p-timeout|eventemitter3))",
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  moduleNameMapper: {
    "\\.css$": "<rootDir>/src/testing/empty.js",
    "^@/(.*)$": "<rootDir>/$1",
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1",
  },
};
