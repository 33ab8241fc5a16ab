import { router, useIsFocused, useUnstableGlobalHref } from "expo-router";
import { Fragment, useEffect, useState, type PropsWithChildren } from "react";
import { linkAt } from "@/core/links/routes";
import { usePreferences } from "@/store/preferences";
import { statusOf, useSession } from "@/store/session";
import { RequireName } from "../account/RequireName";

/** These show the account's name to others. Joining a community asks for one in its own form. */
const NEED_A_NAME = ["community/new", "trip/[id]/story"];

// The page that one person was on is not where the next one starts. A link that was just opened is.
useSession.subscribe(({ user }, before) => {
  if (!before.user || before.user.id === user?.id) return;
  if (!linkAt(usePreferences.getState().returnTo ?? ""))
    usePreferences.setState({ returnTo: null });
});

function ToSignIn({ comeBack }: { comeBack: boolean }) {
  const focused = useIsFocused();
  const href = useUnstableGlobalHref();
  useEffect(() => {
    if (!focused) return;
    // Kept on the device, since a phone may close the app while the person fetches their code.
    if (comeBack && !/^\/($|sign-in|settings)/.test(href))
      usePreferences.setState({ returnTo: href });
    router.replace("/sign-in");
    // Only the address from before the redirect counts.
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [focused]);
  return null;
}

function FromSignIn() {
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) router.dismissTo(usePreferences.getState().returnTo ?? "/");
  }, [focused]);
  return null;
}

/** Wraps every screen, and sends people through Sign-in and back. */
export function AuthGuard({
  screen,
  children,
}: PropsWithChildren<{ screen: string }>) {
  const status = useSession(statusOf);
  const userId = useSession(({ user }) => user?.id);
  const [openedBy] = useState(userId);
  const signedIn = status === "active";
  const isSignIn = screen === "sign-in";

  const arrived = signedIn && !isSignIn;
  useEffect(() => {
    if (arrived && usePreferences.getState().returnTo)
      setTimeout(() => usePreferences.setState({ returnTo: null }));
  }, [arrived]);

  if (signedIn && isSignIn) return <FromSignIn />;
  const isSavedCard = status === "lapsed" && screen.startsWith("card/");
  if (!signedIn && !isSignIn && !isSavedCard)
    return <ToSignIn comeBack={openedBy === userId} />;

  const Wrapper = NEED_A_NAME.includes(screen) ? RequireName : Fragment;
  // A screen belongs to one session, and keeps its query cache.
  return <Wrapper key={userId}>{children}</Wrapper>;
}
