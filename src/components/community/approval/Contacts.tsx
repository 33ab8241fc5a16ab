import { openURL } from "expo-linking";
import Mail from "lucide-react-native/icons/mail";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Community } from "@/core/communities/community";
import { whatsAppLink } from "@/core/links/whatsApp";
import { useAction } from "@/src/hooks/useAction";
import { IconButton } from "../../ui/Button";
import { Row } from "../../ui/Row";
import { Section } from "../../ui/Section";

/** Whom to ask. Draws nothing where the community names nobody. */
export function Contacts({
  community,
}: {
  community: Partial<Pick<Community, "contacts">> | undefined;
}) {
  const { t } = useTranslation();
  const open = useAction((url: string) => openURL(url));
  if (!community?.contacts?.length) return null;
  return (
    <Section title={t("approvals.contacts.title")}>
      {community.contacts.map(({ name, phone, email }, index) => (
        <Row
          key={index}
          title={name}
          meta={[phone, email].filter(Boolean).join("\n")}
          trailing={
            <View className="flex-row gap-2">
              {phone ? (
                <IconButton
                  icon={MessageCircle}
                  label={t("approvals.contacts.chat", { name })}
                  onPress={() => open.run(whatsAppLink(phone))}
                />
              ) : null}
              {email ? (
                <IconButton
                  icon={Mail}
                  label={t("approvals.contacts.mail", { name })}
                  onPress={() => open.run(`mailto:${email}`)}
                />
              ) : null}
            </View>
          }
        />
      ))}
    </Section>
  );
}
