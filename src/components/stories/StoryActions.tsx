import EyeOff from "lucide-react-native/icons/eye-off";
import Flag from "lucide-react-native/icons/flag";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  deleteStory,
  hideAuthor,
  REPORT_REASONS,
  reportStory,
  type Story,
} from "@/core/stories/routes";
import { STORY_PATHS } from "@/src/hooks/stories/useStories";
import { useAction } from "@/src/hooks/useAction";
import { goBack } from "@/src/lib/navigation";
import { api } from "@/src/services/api/client";
import { confirm, showToast } from "@/store/feedback";
import { useSession } from "@/store/session";
import { Button } from "../ui/Button";
import { Row } from "../ui/Row";
import { Sheet } from "../ui/Sheet";

/** An author deletes their Story. A reader hides its author, or reports it. */
export function StoryActions({ story }: { story: Story }) {
  const { t } = useTranslation();
  const own = useSession(({ user }) => user?.id === story.authorId);
  const [reporting, setReporting] = useState(false);
  const params = { id: story.id };
  const dismiss = useAction(
    () => api(own ? deleteStory : hideAuthor, { params }),
    { invalidates: STORY_PATHS, onSuccess: goBack },
  );
  const report = useAction(
    (reason: (typeof REPORT_REASONS)[number]) =>
      api(reportStory, { params, body: { reason } }),
    {
      onSuccess() {
        setReporting(false);
        showToast({ message: t("stories.reported") });
      },
    },
  );
  const label = own
    ? t("stories.delete")
    : t("stories.hide", { name: story.author.displayName });
  const question = {
    title: `${label}?`,
    message: t(own ? "stories.deleteMessage" : "stories.hideMessage"),
    confirmLabel: t(own ? "common.delete" : "stories.hideConfirm"),
    destructive: own,
  };
  return (
    <>
      <Button
        variant={own ? "danger" : "secondary"}
        icon={own ? Trash : EyeOff}
        label={label}
        busy={dismiss.busy}
        onPress={async () => (await confirm(question)) && dismiss.run()}
      />
      {!own && (
        <Button
          variant="secondary"
          icon={Flag}
          label={t("stories.report")}
          onPress={() => setReporting(true)}
        />
      )}
      <Sheet
        open={reporting}
        title={t("stories.report")}
        onClose={() => setReporting(false)}
      >
        {REPORT_REASONS.map((reason) => (
          <Row
            key={reason}
            title={t(`stories.reasons.${reason}`)}
            onPress={() => report.run(reason)}
          />
        ))}
      </Sheet>
    </>
  );
}
