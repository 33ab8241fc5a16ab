import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Language } from "@/core/problems";
import { secureStorage } from "@/src/platform/secureStorage";

interface Preferences {
  language: Language | "system";
  theme: "light" | "dark" | "system";
  /** Chosen on the Sign-in screen, in place of the address built into the app. */
  serverUrl: string | null;
  /** Where a person was heading when Sign-in stopped them, such as an invite link. */
  returnTo: string | null;
  /** Server time less device time, in milliseconds, as last seen. */
  clockOffset: number;
  /** The person chose the phone's own clock, until the next contact. */
  ignoreClockOffset: boolean;
}

/** This device's own choices. They outlast a sign-out. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: "system",
      theme: "system",
      serverUrl: null,
      returnTo: null,
      clockOffset: 0,
      ignoreClockOffset: false,
    }),
    {
      name: "preferences",
      storage: createJSONStorage(() => secureStorage),
    },
  ),
);
