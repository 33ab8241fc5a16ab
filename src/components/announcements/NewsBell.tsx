import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import Mail from "lucide-react-native/icons/mail";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/src/components/ui/Banner";
import { IconButton } from "@/src/components/ui/Button";
import { Toggle } from "@/src/components/ui/Choice";
import { Sheet } from "@/src/components/ui/Sheet";
import { useMute } from "@/src/hooks/announcements/usePostActions";
import { useNotificationAccess } from "@/src/hooks/garage/useNotificationAccess";
import { useMailSettings } from "@/src/hooks/mail/useMailSettings";

/** What really reaches this person while the app is closed. */
function Channels({ muted }: { muted: boolean }) {
  const { t } = useTranslation();
  const { access } = useNotificationAccess();
  const mail = useMailSettings().data;
  const device =
    access !== "granted"
      ? access === "unsupported"
        ? access
        : "off"
      : muted
        ? "muted"
        : "on";
  return (
    <>
      {access && (
        <Banner
          icon={device === "on" ? Bell : BellOff}
          message={t(`announcements.bell.device.${device}`)}
        />
      )}
      {mail?.available && (
        <Banner
          icon={Mail}
          message={[
            t(
              `announcements.bell.${mail.kinds.posts && !muted ? "postsMailed" : "postsNotMailed"}`,
            ),
            t(
              `announcements.bell.${mail.kinds.activityChanges ? "changesMailed" : "changesNotMailed"}`,
            ),
          ].join(" ")}
        />
      )}
    </>
  );
}

export function NewsBell(props: { communityId: string; muted: boolean }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const mute = useMute(props.communityId);
  const title = t("announcements.bell.title");
  return (
    <>
      <IconButton
        icon={props.muted ? BellOff : Bell}
        label={title}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={title} onClose={() => setOpen(false)}>
        <Channels muted={props.muted} />
        <Toggle
          label={t("announcements.bell.mute")}
          hint={t("announcements.bell.muteHint")}
          value={props.muted}
          disabled={mute.busy}
          onChange={mute.run}
        />
      </Sheet>
    </>
  );
}
