import { useInstall } from "@/store/install";

type InstallEvent = Event & { prompt: () => Promise<{ outcome: string }> };

let installEvent: InstallEvent | undefined;

/** The steps to take where the browser has no prompt of its own to show. */
function manualMethod() {
  if (matchMedia("(display-mode: standalone)").matches) return null;
  // An iPad calls itself a Mac, but no Mac has a touch screen.
  if (/iPhone|iPad|Macintosh/.test(navigator.userAgent))
    return navigator.maxTouchPoints > 0 ? "iphone" : null;
  return /Android/.test(navigator.userAgent) ? "menu" : null;
}

/** Call at start-up: the browser announces its prompt once. */
export function watchInstallation(): void {
  const method = manualMethod();
  // Nobody shows a card from a laptop, whose browser has its own button to install.
  if (!method) return;
  useInstall.setState({ method });
  addEventListener("beforeinstallprompt", (event) => {
    // Chrome would otherwise show its own offer over the Sign-in screen.
    event.preventDefault();
    installEvent = event as InstallEvent;
    useInstall.setState({ method: "prompt" });
  });
  addEventListener("appinstalled", () =>
    useInstall.setState({ method: null, offerClosed: true }),
  );
}

export async function promptToInstall(): Promise<void> {
  const event = installEvent;
  // Each event can prompt only once.
  installEvent = undefined;
  const answer = await event?.prompt();
  useInstall.setState({
    method: answer?.outcome === "accepted" ? null : manualMethod(),
    offerClosed: true,
  });
}
