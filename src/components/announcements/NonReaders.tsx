import CheckCheck from "lucide-react-native/icons/check-check";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { listNonReaders } from "@/core/announcements/routes";
import { whatsAppLink } from "@/core/links/whatsApp";
import { Avatar } from "@/src/components/media/Avatar";
import { Badge } from "@/src/components/ui/Badge";
import { IconButton } from "@/src/components/ui/Button";
import { List } from "@/src/components/ui/List";
import { Row } from "@/src/components/ui/Row";
import { Screen } from "@/src/components/ui/Screen";
import { EmptyState } from "@/src/components/ui/States";
import { useAction } from "@/src/hooks/useAction";
import { useServerPages } from "@/src/hooks/useServerQuery";
import { dotted } from "@/src/lib/format";
import { textToShare } from "@/src/services/announcements/share";
import type { PostProps } from "./PostParts";

export function NonReaders({ post }: PostProps) {
  const { t } = useTranslation();
  const members = useServerPages(listNonReaders, { params: { id: post.id } });
  const openChat = useAction((phone: string) => {
    // Without the message itself, which can be too long for a link.
    const text = textToShare({ ...post, body: "" });
    return Linking.openURL(whatsAppLink(phone, text));
  });
  return (
    <Screen
      layout="fill"
      title={t("announcements.notRead")}
      subtitle={post.title}
    >
      <List
        refreshable
        {...members}
        keyOf={({ membershipId }) => membershipId}
        renderItem={({
          name,
          memberNo,
          photoUrl,
          phone,
          going,
          hasAccount,
        }) => (
          <Row
            title={name}
            badge={
              going && <Badge tone="success" label={t("announcements.going")} />
            }
            meta={dotted(
              memberNo,
              !hasAccount && t("announcements.noAccount"),
              !phone && t("announcements.noPhone"),
            )}
            leading={<Avatar url={photoUrl} name={name} />}
            trailing={
              phone ? (
                <IconButton
                  icon={MessageCircle}
                  label={t("announcements.whatsApp", { name })}
                  onPress={() => openChat.run(phone)}
                />
              ) : null
            }
          />
        )}
        empty={
          <EmptyState
            icon={CheckCheck}
            tone="success"
            title={t("announcements.allRead")}
          />
        }
      />
    </Screen>
  );
}
