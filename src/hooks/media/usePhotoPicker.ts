import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { isProblem } from "@/core/problems";
import { formatError } from "@/src/lib/format";
import { photoPicker } from "@/src/platform/photoPicker";
import type { PhotoSource } from "@/src/platform/photoPicker.types";
import { addPhoto } from "@/src/services/media/add";
import { confirm, showToast } from "@/store/feedback";

function report(error: unknown): void {
  if (!isProblem(error)) console.error(error);
  showToast({ tone: "danger", message: formatError(error) });
}

/** Adds photos to a list. A list of one has its photo replaced instead. */
export function usePhotoPicker(
  urls: readonly string[],
  onChange: (urls: string[]) => void,
  max: number,
): (source: PhotoSource) => void {
  const { t } = useTranslation();
  // The list may be edited while the picker is open or a photo is converted.
  const latest = useRef({ urls, onChange });
  useEffect(() => {
    latest.current = { urls, onChange };
  });
  function change(next: string[]): void {
    latest.current.urls = next;
    latest.current.onChange(next);
  }

  async function mayUseCamera(): Promise<boolean> {
    const access = await photoPicker.cameraAccess();
    if (access === "granted") return true;
    if (access === "unasked") {
      const agreed = await confirm({
        title: t("media.cameraTitle"),
        message: t("media.cameraReason"),
        confirmLabel: t("media.cameraContinue"),
      });
      return agreed && (await photoPicker.requestCamera()) === "granted";
    }
    const toSettings = await confirm({
      title: t("media.cameraBlockedTitle"),
      message: t("media.cameraBlockedHint"),
      confirmLabel: t("common.openSettings"),
    });
    if (toSettings) await Linking.openSettings();
    return false;
  }

  async function pick(source: PhotoSource): Promise<void> {
    if (source === "camera" && !(await mayUseCamera())) return;
    const room = () => (max === 1 ? 1 : max - latest.current.urls.length);
    const chosen = await photoPicker.choose(source, room(), () =>
      confirm({
        title: t("media.recoveredTitle"),
        message: t("media.recoveredHint"),
        confirmLabel: t("media.recoveredUse"),
        cancelLabel: t("media.recoveredSkip"),
      }),
    );
    if (chosen.length > room()) {
      showToast({ message: t("media.tooMany", { max }) });
    }
    const added = chosen.slice(0, room()).map(addPhoto);

    // A replacement is handed over only once it is stored, so a bad file never displaces a good one.
    const [replacement] = max === 1 && latest.current.urls.length ? added : [];
    if (replacement) {
      await replacement.stored;
      return change([replacement.url]);
    }
    if (added.length === 0) return;
    change([...latest.current.urls, ...added.map(({ url }) => url)]);
    for (const { url, stored } of added) {
      stored.catch((error: unknown) => {
        change(latest.current.urls.filter((other) => other !== url));
        report(error);
      });
    }
  }

  return (source) => void pick(source).catch(report);
}
