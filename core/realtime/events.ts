/** What `/ws` pushes. An event names what changed; the app fetches it with its own rights. */
export type RealtimeEvent =
  | { type: "membership.updated"; communityId: string; membershipId?: string }
  | { type: "community.updated"; communityId: string }
  | {
      type:
        | "announcement.created"
        | "announcement.updated"
        | "announcement.deleted";
      communityId: string;
      id: string;
      /** The feed's revisions before and after. A device that holds the first needs only this post. */
      revisions?: [number, number];
    }
  | { type: "announcement.answered"; communityId: string; id: string }
  | { type: "announcement.read"; communityId: string }
  | { type: "checkIns.changed"; communityId: string; id: string }
  | { type: "story.created"; id: string }
  | { type: "account.updated" }
  | { type: "sync.changed" };

/** The time over which a community's apps spread their fetches, so that one core sees about 200 a second. */
export const spreadMs = (memberCount: number): number =>
  Math.min(memberCount * 5, 15_000);
