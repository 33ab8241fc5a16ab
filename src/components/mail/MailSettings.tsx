import Mail from "lucide-react-native/icons/mail";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MAIL_KINDS } from "@/core/mail/routes";
import { MAIL_KIND_NAMES } from "@/core/mail/words";
import { Toggle } from "@/src/components/ui/Choice";
import { Row } from "@/src/components/ui/Row";
import { Sheet } from "@/src/components/ui/Sheet";
import { StaleNotice } from "@/src/components/ui/States";
import {
  useChangeMailSettings,
  useMailSettings,
} from "@/src/hooks/mail/useMailSettings";
import { currentLanguage } from "@/src/i18n";

/** A row for Settings, which opens the kinds of mail. Draws nothing where the server sends none. */
export function MailSettings() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const settings = useMailSettings();
  const change = useChangeMailSettings();
  if (!settings.data?.available) return null;
  const { kinds, remindedByPhone } = settings.data;
  return (
    <>
      <Row
        icon={Mail}
        title={t("mail.title")}
        meta={t("mail.rowHint")}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t("mail.title")} onClose={() => setOpen(false)}>
        <StaleNotice query={settings} />
        {MAIL_KINDS.map((kind) => (
          <Toggle
            key={kind}
            label={MAIL_KIND_NAMES[currentLanguage()][kind]}
            hint={t(
              kind === "garage" && remindedByPhone
                ? "mail.phoneReminds"
                : `mail.hint.${kind}`,
            )}
            value={kinds[kind]}
            disabled={change.busy}
            onChange={(on) => change.run({ [kind]: on })}
          />
        ))}
      </Sheet>
    </>
  );
}
