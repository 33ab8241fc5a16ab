import { NonReaders } from "@/src/components/announcements/NonReaders";
import { PostLoader } from "@/src/components/announcements/PostLoader";

export default function NonReadersScreen() {
  return <PostLoader>{(post) => <NonReaders post={post} />}</PostLoader>;
}
