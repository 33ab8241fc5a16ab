import { Directory, Paths } from "expo-file-system";
import * as SecureStore from "expo-secure-store";
import { secureStorage } from "./secureStorage";

/** iOS removes the app's files and leaves its keychain. */
const reinstall = () =>
  Paths.document.list().forEach((entry) => entry.delete());
const openDatabase = () => new Directory(Paths.document, "SQLite").create();

afterEach(reinstall);

test("a reinstalled app finds nothing of the install before it", () => {
  secureStorage.setItem("session", "{}");
  secureStorage.setItem("cardKey", "{}");
  openDatabase();
  expect(secureStorage.getItem("session")).toBe("{}");

  reinstall();
  expect(secureStorage.getItem("session")).toBeNull();
  openDatabase();
  expect(secureStorage.getItem("cardKey")).toBeNull();
});

test("what 0.1.0 stored outlasts an upgrade, but not a reinstall", () => {
  SecureStore.setItem("session", "{}");
  openDatabase();
  expect(secureStorage.getItem("session")).toBe("{}");
  reinstall();
  expect(secureStorage.getItem("session")).toBeNull();
});
