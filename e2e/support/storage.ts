import type { Page } from "@playwright/test";

/** The offline cache and the unsent work, as JSON. */
export const keptOnDevice = (page: Page) =>
  page.evaluate<string>(`new Promise((resolve) => {
    const opening = indexedDB.open("keyval-store");
    opening.onupgradeneeded = () => opening.transaction.abort();
    opening.onerror = () => resolve("[]");
    opening.onsuccess = () => {
      const all = opening.result.transaction("keyval").objectStore("keyval").getAll();
      all.onsuccess = () => resolve(JSON.stringify(all.result));
    };
  })`);
