/** What `/ws` pushes. An event names what changed; the app fetches it with its own rights. */
export type RealtimeEvent =
  | { type: "membership.updated"; communityId: string; membershipId?: string }
  | { type: "community.updated"; communityId: string }
  | { type: "announcement.created"; communityId: string; id: string }
  | { type: "announcement.updated"; communityId: string; id: string }
  | { type: "announcement.deleted"; communityId: string; id: string }
  | { type: "announcement.answered"; communityId: string; id: string }
  | { type: "announcement.read"; communityId: string }
  | { type: "checkIns.changed"; communityId: string; id: string }
  | { type: "story.created"; id: string }
  | { type: "account.updated" }
  | { type: "sync.changed" };
