import * as SecureStore from "expo-secure-store";

// Background tasks read tokens while the phone is locked, and no backup carries them to another phone.
const options = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** Small values that must be at hand before the first screen. Keys: letters, digits, `.`, `-` and `_`. */
export const secureStorage = {
  getItem: (key: string): string | null => SecureStore.getItem(key, options),
  setItem: (key: string, value: string): void =>
    SecureStore.setItem(key, value, options),
  removeItem: (key: string): Promise<void> =>
    SecureStore.deleteItemAsync(key, options),
};
