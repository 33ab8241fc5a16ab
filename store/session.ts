import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { SignedIn, User } from "@/core/accounts/user";
import { secureStorage } from "@/src/platform/secureStorage";

interface SavedSession {
  user: User | null;
  /** Null beside a user means that the session lapsed: their records and cards are still here. */
  tokens: Omit<SignedIn, "user"> | null;
  /** The session was ended on purpose from elsewhere, which also revoked this device's cards. */
  revoked: boolean;
  /** The last account here was deleted. Sign-in says so. */
  deleted: boolean;
}

const SIGNED_OUT: SavedSession = {
  user: null,
  tokens: null,
  revoked: false,
  deleted: false,
};

export const useSession = create<SavedSession>()(
  persist(() => SIGNED_OUT, {
    name: "session",
    storage: createJSONStorage(() => secureStorage),
  }),
);

export type SessionStatus = "signedOut" | "lapsed" | "active";

export const statusOf = ({ user, tokens }: SavedSession): SessionStatus =>
  !user ? "signedOut" : tokens ? "active" : "lapsed";

export const beginSession = ({
  user,
  accessToken,
  refreshToken,
}: SignedIn): void =>
  void useSession.setState({
    ...SIGNED_OUT,
    user,
    tokens: { accessToken, refreshToken },
  });

export const lapseSession = (revoked: boolean): void =>
  void useSession.setState({ tokens: null, revoked });

export const endSession = ({ deleted = false } = {}): void =>
  void useSession.setState({ ...SIGNED_OUT, deleted });
