import { create } from "zustand";

/** `apply` is set while a newer build of the web app is waiting. It reloads the page. */
export const useAppUpdate = create<{ apply: (() => void) | null }>(() => ({
  apply: null,
}));
