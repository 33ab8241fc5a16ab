import { vi } from "vitest";

// Stands in for a phone's storage under vitest. Import it before the code under test.

const disk = vi.hoisted(() => {
  // Without a window, react-query takes this for a server and sets no timers.
  vi.stubGlobal("window", {});
  const small = new Map();
  return {
    small,
    values: new Map(),
    databases: new Map(),
    storage: {
      getItem: (key) => small.get(key) ?? null,
      setItem: (key, value) => void small.set(key, value),
      removeItem: async (key) => void small.delete(key),
    },
  };
});
export const { small, values, databases } = disk;

vi.mock("expo-localization", () => ({ getLocales: () => [] }));
vi.mock("@/src/platform/server", () => ({ defaultServerUrl: "" }));
vi.mock("@/src/platform/presence", () => ({ watchPresence() {} }));
vi.mock("@/src/platform/secureStorage", () => ({
  secureStorage: disk.storage,
}));
vi.mock("@/src/platform/cardStorage", () => ({ cardStorage: disk.storage }));
vi.mock(
  "@/src/platform/photoStore",
  () => import("@/src/platform/photoStore.memory"),
);
vi.mock("@/src/platform/formFile", () => import("@/src/platform/formFile.web"));
vi.mock("@/src/platform/share", () => import("@/src/platform/share.web"));
vi.mock("@/src/platform/notifier", () => import("@/src/platform/notifier.web"));
vi.mock("@/src/platform/random", () => ({
  newId: () => crypto.randomUUID(),
  randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
}));

vi.mock("@/src/platform/keyValue", () => ({
  openKeyValueStore(name) {
    const read = (key) =>
      JSON.parse(disk.values.get(name + key) ?? "null") ?? undefined;
    const set = async (key, value) =>
      void disk.values.set(name + key, JSON.stringify(value));
    return {
      keys: async () =>
        [...disk.values.keys()]
          .filter((key) => key.startsWith(name))
          .map((key) => key.slice(name.length)),
      get: async (key) => read(key),
      set,
      update: async (key, change) => set(key, change(read(key))),
      remove: async (keys) =>
        keys.forEach((key) => disk.values.delete(name + key)),
    };
  },
}));

vi.mock("@/src/database/files", async () => {
  const { default: Sqlite } = await import("better-sqlite3");
  const { connect } = await import("@/src/database/connection");
  const { migrations, nodeDriver } =
    await import("@/src/database/testing/database");
  return {
    openFile(userId, now) {
      const file = disk.databases.get(userId) ?? new Sqlite(":memory:");
      disk.databases.set(userId, file);
      const driver = { ...nodeDriver(file), close: async () => {} };
      return connect(driver, migrations, now);
    },
    deleteFile: async (userId) => void disk.databases.delete(userId),
  };
});
