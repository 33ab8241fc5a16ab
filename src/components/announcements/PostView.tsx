import Share2 from "lucide-react-native/icons/share-2";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActivityAttendance } from "@/src/components/attendance/ActivityAttendance";
import { PhotoViewer } from "@/src/components/media/PhotoViewer";
import { WholePhoto } from "@/src/components/media/WholePhoto";
import { IconButton } from "@/src/components/ui/Button";
import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { useInbox } from "@/src/hooks/announcements/useInbox";
import { noteRead } from "@/src/services/announcements/reads";
import { sharePost } from "@/src/services/announcements/share";
import {
  ActivityDetails,
  GoingChoice,
  useTakesAnswers,
} from "./ActivityDetails";
import { PostText } from "./PostText";
import { PostMenu } from "./PostMenu";
import { Byline, PostBadges, type PostProps } from "./PostParts";
import { PostReach } from "./PostReach";
import { ScheduleChanges } from "./ScheduleChanges";

/** The full picture is loaded only when a tap opens it. */
function Poster({ url }: { url: string }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        role="button"
        aria-label={t("announcements.poster")}
        className="active:opacity-70"
        onPress={() => setOpen(true)}
      >
        <WholePhoto url={url} />
      </Touchable>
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
            onPress={() => sharePost(post)}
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
        <Byline post={post} />
      </View>
      <ScheduleChanges post={post} />
      {post.kind === "activity" && <ActivityDetails post={post} />}
      {post.body ? <PostText text={post.body} /> : null}
      {post.kind === "activity" && post.readCount !== null && (
        <ActivityAttendance activity={post} />
      )}
      {post.posterUrl && <Poster url={post.posterUrl} />}
      {post.readCount !== null && <PostReach post={post} />}
    </Screen>
  );
}
