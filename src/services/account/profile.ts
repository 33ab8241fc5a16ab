import { getMe } from "@/core/accounts/routes";
import { useSession } from "@/store/session";
import { jobQuery, keepFresh } from "../keepFresh";
import type { Session } from "../session/session";

/** Follows a name or picture that was changed on another device. */
export const start = (session: Session) =>
  keepFresh(
    session,
    jobQuery("profile", async () => {
      const user = await session.api(getMe);
      // Another browser tab may have rotated the tokens, which are saved along with the user.
      void useSession.persist.rehydrate();
      if (!session.signal.aborted) useSession.setState({ user });
    }),
  );
