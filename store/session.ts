import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { SignedIn, User } from "@/core/accounts/user";
import { secureStorage } from "@/src/platform/secureStorage";

interface Session {
  user: User | null;
  /** Null beside a user means that the session lapsed: their records and cards are still here. */
  tokens: Omit<SignedIn, "user"> | null;
  /** The session was ended on purpose from elsewhere, which also revoked this device's cards. */
  revoked: boolean;
}

export const useSession = create<Session>()(
  persist((): Session => ({ user: null, tokens: null, revoked: false }), {
    name: "session",
    storage: createJSONStorage(() => secureStorage),
  }),
);

export type SessionStatus = "signedOut" | "lapsed" | "active";

export const statusOf = ({ user, tokens }: Session): SessionStatus =>
  !user ? "signedOut" : tokens ? "active" : "lapsed";

export const beginSession = ({
  user,
  accessToken,
  refreshToken,
}: SignedIn): void =>
  void useSession.setState({
    user,
    tokens: { accessToken, refreshToken },
    revoked: false,
  });

export const lapseSession = (revoked: boolean): void =>
  void useSession.setState({ tokens: null, revoked });

export const endSession = (): void =>
  void useSession.setState({ user: null, tokens: null, revoked: false });
