import { useLocalSearchParams } from "expo-router";
import { PostForm } from "@/src/components/announcements/PostForm";

export default function NewPostScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PostForm communityId={id} />;
}
