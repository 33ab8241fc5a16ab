import Eye from "lucide-react-native/icons/eye";
import Share2 from "lucide-react-native/icons/share-2";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Photo } from "@/src/components/media/Photo";
import { PhotoViewer } from "@/src/components/media/PhotoViewer";
import { Badge } from "@/src/components/ui/Badge";
import { IconButton } from "@/src/components/ui/Button";
import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { useInbox } from "@/src/hooks/announcements/useInbox";
import { useSharePost } from "@/src/hooks/announcements/usePostActions";
import { noteRead } from "@/src/services/announcements/reads";
import {
  ActivityDetails,
  GoingChoice,
  useTakesAnswers,
} from "./ActivityDetails";
import { LinkedText } from "./LinkedText";
import { PostMenu } from "./PostMenu";
import { Byline, PostBadges, type PostProps } from "./PostParts";

/** Shown whole, since posters carry text to their edges. A tap opens it for zooming. */
function Poster({ url }: { url: string }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t("announcements.poster")}
        className="active:opacity-70"
        onPress={() => setOpen(true)}
      >
        <Photo url={url} fit="contain" className="aspect-square rounded-lg" />
      </Pressable>
      <PhotoViewer
        urls={[url]}
        index={open ? 0 : null}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

export function PostView({ post, notice }: PostProps & { notice: ReactNode }) {
  const { t } = useTranslation();
  const share = useSharePost(post);
  const community = useInbox()?.standings.find(
    ({ communityId }) => communityId === post.communityId,
  );
  useEffect(() => {
    noteRead(post.communityId, [post]).catch(console.error);
  }, [post]);
  const takesAnswers = useTakesAnswers({ post });

  return (
    <Screen
      title={t(`announcements.${post.kind}`)}
      subtitle={community?.name}
      actions={
        <>
          <IconButton
            icon={Share2}
            label={t("common.share")}
            onPress={share.run}
          />
          {post.readCount !== null && <PostMenu post={post} />}
        </>
      }
      footer={takesAnswers && <GoingChoice post={post} />}
    >
      {notice}
      <View className="gap-1.5">
        <PostBadges post={post} />
        <Text selectable role="heading" aria-level={2} variant="heading">
          {post.title}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Byline post={post} className="shrink" />
          {post.readCount !== null && (
            <Badge
              icon={Eye}
              label={t("announcements.readBy", { count: post.readCount })}
            />
          )}
        </View>
      </View>
      {post.kind === "activity" && <ActivityDetails post={post} />}
      {post.body ? <LinkedText text={post.body} /> : null}
      {post.posterUrl && <Poster url={post.posterUrl} />}
    </Screen>
  );
}
