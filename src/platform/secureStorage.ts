import { Directory, File, Paths } from "expo-file-system";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";
import { writeWhole } from "./disk";
import { newId } from "./random";

// Background tasks read tokens while the phone is locked, and no backup carries them to another phone.
const options = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

const INSTALL_FILE = "install-id";

/**
 * iOS keeps the keychain of an app that was removed, but not its files. So each value begins with
 * an id that is kept in a file, and one from an earlier install counts as absent.
 */
function installId(): string {
  if (Platform.OS !== "ios") return "";
  const file = new File(Paths.document, INSTALL_FILE);
  if (!file.exists) {
    // 0.1.0 wrote its values with no id. Its databases show that this is the same install.
    const isUpgrade = new Directory(Paths.document, "SQLite").exists;
    writeWhole(Paths.document, INSTALL_FILE, isUpgrade ? "" : newId());
  }
  return file.textSync();
}

/** Small values that must be at hand before the first screen. Keys: letters, digits, `.`, `-` and `_`. */
export const secureStorage = {
  getItem(key: string): string | null {
    const id = installId();
    const stored = SecureStore.getItem(key, options);
    return stored?.startsWith(id) ? stored.slice(id.length) : null;
  },
  setItem: (key: string, value: string): void =>
    SecureStore.setItem(key, installId() + value, options),
  removeItem: (key: string): Promise<void> =>
    SecureStore.deleteItemAsync(key, options),
};
