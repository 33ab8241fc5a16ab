import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { CODE_MINUTES } from "@/core/accounts/user";
import { MINUTE_MS } from "@/core/dates";
import { secureStorage } from "@/src/platform/secureStorage";
import { useSession } from "./session";

interface SignIn {
  /** `forUserId` marks a code that moves that account to this address. */
  awaited: { email: string; until: number; forUserId?: string } | null;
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

export function awaitCode(email: string, forUserId?: string): void {
  const until = Date.now() + CODE_MINUTES * MINUTE_MS;
  useSignIn.setState({ awaited: { email, until, forUserId } });
}

export const stopAwaitingCode = (): void =>
  void useSignIn.setState({ awaited: null });

// A sign-out leaves no address behind.
useSession.subscribe(({ user }, before) => {
  if (before.user && !user) stopAwaitingCode();
});

/** The address that a code was sent to, until it is entered. */
export const useAwaitedEmail = (forUserId?: string): string | undefined =>
  useSignIn(({ awaited }) =>
    awaited?.forUserId === forUserId ? awaited?.email : undefined,
  );
