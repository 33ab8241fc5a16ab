import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { unhideAuthor } from "@/core/stories/routes";
import { STORY_PATHS, useHiddenAuthors } from "@/src/hooks/stories/useStories";
import { useAction } from "@/src/hooks/useAction";
import { api } from "@/src/services/api/client";
import { Avatar } from "../media/Avatar";
import { Button, IconButton } from "../ui/Button";
import { Row } from "../ui/Row";
import { Sheet } from "../ui/Sheet";

/** Draws nothing while nobody is hidden. */
export function HiddenAuthors() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const authors = useHiddenAuthors().data?.items ?? [];
  const unhide = useAction(
    (id: string) => api(unhideAuthor, { params: { id } }),
    { invalidates: STORY_PATHS, onSuccess: () => setOpen(false) },
  );
  if (authors.length === 0) return null;
  return (
    <>
      <IconButton
        icon={EyeOff}
        label={t("stories.hidden")}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={t("stories.hidden")}
        onClose={() => setOpen(false)}
      >
        {authors.map(({ id, displayName, avatarUrl }) => (
          <Row
            key={id}
            title={displayName}
            leading={<Avatar url={avatarUrl} name={displayName} />}
            trailing={
              <Button
                variant="secondary"
                shape="pill"
                label={t("stories.unhide")}
                onPress={() => unhide.run(id)}
              />
            }
          />
        ))}
      </Sheet>
    </>
  );
}
