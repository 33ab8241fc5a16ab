import { router } from "expo-router";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Pin from "lucide-react-native/icons/pin";
import PinOff from "lucide-react-native/icons/pin-off";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/src/components/ui/Button";
import { Row } from "@/src/components/ui/Row";
import { Sheet } from "@/src/components/ui/Sheet";
import {
  useDeletePost,
  useFlagPost,
} from "@/src/hooks/announcements/usePostActions";
import { confirm } from "@/store/feedback";
import { useTakesAnswers } from "./ActivityDetails";
import type { PostProps } from "./PostParts";

/** What an admin can do to a post. */
export function PostMenu({ post }: PostProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { id, communityId, pinned, cancelled } = post;
  const awaited = useTakesAnswers({ post }) && post.goingCount > 0;
  const flag = useFlagPost(post);
  const remove = useDeletePost(post, () =>
    router.dismissTo(`/community/${communityId}`),
  );

  const choose =
    (action: () => void, ask?: "cancel" | "delete") => async () => {
      const agreed =
        !ask ||
        (await confirm({
          title: t(`announcements.${ask}Title`),
          message: t(
            `announcements.${ask === "delete" && awaited ? "deleteActivity" : ask}Message`,
          ),
          confirmLabel: t(
            ask === "delete" ? "common.delete" : "announcements.cancelActivity",
          ),
          cancelLabel: t("announcements.keep"),
          destructive: true,
        }));
      if (!agreed) return;
      setOpen(false);
      action();
    };

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t("announcements.manage")}
        busy={flag.busy || remove.busy}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={t("announcements.manage")}
        onClose={() => setOpen(false)}
      >
        <Row
          icon={Pencil}
          title={t("common.edit")}
          onPress={choose(() =>
            router.push(`/community/${communityId}/post/${id}/edit`),
          )}
        />
        <Row
          icon={pinned ? PinOff : Pin}
          title={t(`announcements.${pinned ? "unpin" : "pin"}`)}
          trailing={false}
          onPress={choose(() => flag.run({ pinned: !pinned }))}
        />
        {post.kind === "activity" && (
          <Row
            icon={cancelled ? CalendarCheck : CalendarX}
            title={t(
              `announcements.${cancelled ? "reinstate" : "cancelActivity"}`,
            )}
            trailing={false}
            onPress={choose(
              () => flag.run({ cancelled: !cancelled }),
              cancelled ? undefined : "cancel",
            )}
          />
        )}
        <Row
          icon={Trash2}
          tone="danger"
          title={t("common.delete")}
          trailing={false}
          onPress={choose(remove.run, "delete")}
        />
      </Sheet>
    </>
  );
}
