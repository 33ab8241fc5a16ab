import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { secureStorage } from "@/src/platform/secureStorage";

interface SignIn {
  awaited: { email: string; until: number } | null;
}

/** Kept on the device, since a phone may close the app while the person reads their mail. */
export const useSignIn = create<SignIn>()(
  persist((): SignIn => ({ awaited: null }), {
    name: "signIn",
    storage: createJSONStorage(() => secureStorage),
    onRehydrateStorage: () => (restored) => {
      if (restored?.awaited && restored.awaited.until < Date.now())
        restored.awaited = null;
    },
  }),
);
