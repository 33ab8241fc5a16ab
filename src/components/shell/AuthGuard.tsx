import { router, useIsFocused, useUnstableGlobalHref } from "expo-router";
import { Fragment, useEffect, type PropsWithChildren } from "react";
import { usePreferences } from "@/store/preferences";
import { statusOf, useSession } from "@/store/session";

const ENTRANCES = ["sign-in", "welcome"];

function AuthRedirect({ to }: { to: string | undefined }) {
  const focused = useIsFocused();
  const href = useUnstableGlobalHref();
  useEffect(() => {
    if (!focused) return;
    if (!to) return router.dismissTo(usePreferences.getState().returnTo ?? "/");
    // Kept on the device, since a phone may close the app while the person fetches their code.
    if (!/^\/($|sign-in|welcome|settings)/.test(href))
      usePreferences.setState({ returnTo: href });
    router.replace(`/${to}`);
    // The detour is taken once, from the address at which it was met.
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [focused, to]);
  return null;
}

/** Stands before every screen, and sends people through Sign-in and back. */
export function AuthGuard({
  screen,
  children,
}: PropsWithChildren<{ screen: string }>) {
  const status = useSession(statusOf);
  const user = useSession((session) => session.user);
  const entrance =
    status !== "active" ? "sign-in" : user?.displayName ? undefined : "welcome";
  const isCard = screen.startsWith("card/");
  const mayShow = entrance
    ? screen === entrance || (status === "lapsed" && isCard)
    : !ENTRANCES.includes(screen);

  const arrived = mayShow && !entrance;
  useEffect(() => {
    if (arrived && usePreferences.getState().returnTo)
      setTimeout(() => usePreferences.setState({ returnTo: null }));
  }, [arrived]);

  if (!mayShow) return <AuthRedirect to={entrance} />;
  // A screen belongs to one session, and keeps its query cache.
  return <Fragment key={user?.id}>{children}</Fragment>;
}
