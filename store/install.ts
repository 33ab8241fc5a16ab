import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { secureStorage } from "@/src/platform/secureStorage";

interface Install {
  /** How this browser puts the web app on the home screen. Null once it is there, or if it cannot. */
  method: "prompt" | "iphone" | "menu" | null;
  /** The offer after the first card was taken or declined. Settings still has it. */
  offerClosed: boolean;
}

export const useInstall = create<Install>()(
  persist((): Install => ({ method: null, offerClosed: false }), {
    name: "install",
    storage: createJSONStorage(() => secureStorage),
    partialize: ({ offerClosed }) => ({ offerClosed }),
  }),
);
