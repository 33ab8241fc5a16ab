import { router } from "expo-router";
import Eye from "lucide-react-native/icons/eye";
import Mail from "lucide-react-native/icons/mail";
import MailCheck from "lucide-react-native/icons/mail-check";
import { useTranslation } from "react-i18next";
import { postPath } from "@/core/announcements/links";
import { Row } from "@/src/components/ui/Row";
import { Section } from "@/src/components/ui/Section";
import {
  useMailing,
  useMailPost,
  useMailReach,
} from "@/src/hooks/mail/usePostMail";
import { dotted, formatNumber } from "@/src/lib/format";
import { confirm } from "@/store/feedback";
import type { PostProps } from "./PostParts";

function MailOffer({ post }: PostProps) {
  const { t } = useTranslation();
  const reach = useMailReach(post.communityId);
  const mail = useMailPost(post.id);
  if (!reach) return null;
  async function ask() {
    const title = t("mail.post.sendTitle");
    if (
      await confirm({
        title,
        message: reach,
        confirmLabel: t("mail.post.confirm"),
      })
    )
      mail.run();
  }
  return <Row icon={Mail} title={t("mail.post.send")} onPress={ask} />;
}

function MailProgress({ post }: PostProps) {
  const { t } = useTranslation();
  const counts = useMailing(post.id);
  if (!counts) return null;
  const words = (name: keyof typeof counts) =>
    t(`mail.post.${name}`, { number: formatNumber(counts[name]) });
  return (
    <Row
      icon={counts.waiting > 0 ? Mail : MailCheck}
      title={words("sent")}
      meta={dotted(
        counts.waiting > 0 && words("waiting"),
        counts.failed > 0 && words("failed"),
      )}
    />
  );
}

/** For admins: whom a post has reached, and the ways to reach the rest. */
export function PostReach({ post }: PostProps) {
  const { t } = useTranslation();
  return (
    <Section title={t("announcements.reach")}>
      <Row
        icon={Eye}
        title={t("announcements.notRead")}
        meta={t(
          `announcements.${post.changedAt ? "readSinceChange" : "readBy"}`,
          { count: post.readCount ?? 0 },
        )}
        onPress={() => router.push(`${postPath(post)}/unread`)}
      />
      {post.mailed ? <MailProgress post={post} /> : <MailOffer post={post} />}
    </Section>
  );
}
