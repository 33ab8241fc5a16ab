import { PASSKEY_REDIRECT } from "@/core/accounts/passkeys";
import { t } from "@/src/i18n";
import { openInBrowser } from "@/src/platform/browser";
import { serverUrl } from "@/src/services/api/client";
import { reportFault } from "@/src/services/reportFault";
import { confirm } from "@/store/feedback";

async function offerBrowser({ host, href }: URL): Promise<void> {
  const agreed = await confirm({
    title: t("device.otherServerTitle"),
    message: t("device.otherServer", { host }),
    confirmLabel: t("device.openInBrowser"),
  });
  if (agreed) await openInBrowser(href);
}

/** The router opens what this returns for a link, and stays where it is for null. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  const ignored = initial ? "/" : null;
  // Android also hands the passkey page's redirect to the router, where it names no screen.
  if (path.startsWith(PASSKEY_REDIRECT)) return ignored;
  if (!/^https?:/.test(path)) return path;
  if (!URL.canParse(path)) return ignored;
  const link = new URL(path);
  if (link.origin === serverUrl()) return path;
  // The app was pointed at another server, which must not be sent this one's codes.
  offerBrowser(link).catch(reportFault);
  return ignored;
}
