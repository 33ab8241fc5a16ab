import { describeDevice } from "@/core/mail/routes";
import { currentLanguage } from "@/src/i18n";
import { notifier } from "@/src/platform/notifier";
import { usePreferences } from "@/store/preferences";
import { jobQuery, keepFresh } from "../keepFresh";
import { invalidate } from "../queryClient";
import type { Session } from "../session/session";

/** Tells the server, at launch and when it changes, in which language and zone to mail, and whether this device reminds. */
export function start(session: Session): () => void {
  let told = "";
  async function tell() {
    const body = {
      language: currentLanguage(),
      timeZone:
        Intl.DateTimeFormat().resolvedOptions().timeZone ?? "Etc/Unknown",
      reminds: (await notifier.access()) === "granted",
    };
    if (JSON.stringify(body) === told) return;
    await session.api(describeDevice, { body });
    told = JSON.stringify(body);
  }
  const stops = [
    keepFresh(session, jobQuery(describeDevice.path, tell)),
    usePreferences.subscribe(
      ({ language }, before) =>
        language !== before.language &&
        invalidate(session, describeDevice.path),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}
