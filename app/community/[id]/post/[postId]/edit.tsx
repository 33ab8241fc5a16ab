import { PostForm } from "@/src/components/announcements/PostForm";
import { PostLoader } from "@/src/components/announcements/PostLoader";

export default function EditPostScreen() {
  return (
    <PostLoader>
      {(post) => <PostForm communityId={post.communityId} post={post} />}
    </PostLoader>
  );
}
