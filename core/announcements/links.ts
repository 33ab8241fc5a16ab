/** The screen of one post. Under the server's address it is the link that members share. */
export const postPath = (post: { communityId: string; id: string }) =>
  `/community/${post.communityId}/post/${post.id}` as const;
