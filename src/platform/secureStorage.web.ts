/** A browser has no keychain. The content security policy keeps other scripts off this origin. */
export const secureStorage = {
  getItem: (key: string): string | null => localStorage.getItem(key),
  setItem: (key: string, value: string): void =>
    localStorage.setItem(key, value),
  removeItem: async (key: string): Promise<void> =>
    localStorage.removeItem(key),
};
