import { PostLoader } from "@/src/components/announcements/PostLoader";
import { PostView } from "@/src/components/announcements/PostView";

export default function PostScreen() {
  return (
    <PostLoader>
      {(post, notice) => <PostView post={post} notice={notice} />}
    </PostLoader>
  );
}
