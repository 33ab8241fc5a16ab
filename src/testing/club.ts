import type { Announcement, Inbox } from "@/core/announcements/schemas";
import { FIELD_KINDS } from "@/core/communities/clubFields";
import { DEFAULT_SETTINGS, type Community } from "@/core/communities/community";
import type { Membership } from "@/core/communities/membership";

const createdAt = "2026-01-01T00:00:00.000Z";

export const user = {
  id: "budi",
  email: "budi@example.org",
  displayName: "Budi",
  avatarUrl: null,
  createdAt,
};

const admin: Membership = {
  id: "admin",
  communityId: "club",
  userId: user.id,
  role: "admin",
  status: "active",
  memberNo: "0001",
  validUntil: null,
  name: "Budi",
  photoUrl: null,
  email: user.email,
  phone: "",
  plate: "",
  vehicle: "",
  answers: [],
  rulesAcceptedAt: null,
  reason: "",
  renewal: null,
  requestedAt: null,
  createdAt,
  updatedAt: createdAt,
};

const applicant: Membership = {
  ...admin,
  id: "applicant",
  userId: "sari",
  name: "Sari",
  role: "member",
  status: "pending",
  memberNo: null,
  requestedAt: createdAt,
};

const community: Community = {
  ...DEFAULT_SETTINGS,
  id: "club",
  name: "Vario Riders",
  form: {
    ...DEFAULT_SETTINGS.form,
    questions: FIELD_KINDS.map((kind) => ({
      id: kind,
      label: `A ${kind}`,
      kind,
      required: false,
      options: ["Bogor"],
    })),
  },
  createdAt,
  memberCount: 1,
  waitingCount: 1,
  membership: admin,
};

const post: Announcement = {
  id: "post",
  communityId: "club",
  position: 1,
  kind: "activity",
  title: "Sunmori",
  body: "",
  posterUrl: null,
  eventAt: "2091-03-03T23:00:00.000Z",
  place: "",
  timeZone: "Asia/Jakarta",
  authorName: "Budi",
  createdAt,
  editedAt: null,
  pinned: false,
  cancelled: false,
  read: true,
  isNew: false,
  readCount: 0,
  going: null,
  goingCount: 0,
};

const inbox: Inbox = {
  communities: [
    {
      communityId: "club",
      accessEndsAt: null,
      muted: false,
      lastPosition: 1,
      revision: 1,
      unread: 0,
    },
  ],
  standings: [],
  going: [],
};

const page = (...items: unknown[]) => ({ items, nextCursor: null });

/** A club as its admin reads it, by path. It is full of "" and 0, which a phone cannot draw outside a Text. */
export const clubAnswers: Record<string, unknown> = {
  "/me/communities": page(community),
  "/me/inbox": inbox,
  "/communities": page(community),
  "/communities/club": community,
  "/communities/club/memberships": page(applicant),
  "/communities/club/member-counts": {
    active: 1,
    expiring: 0,
    expired: 0,
    suspended: 0,
    unclaimed: 0,
  },
  "/communities/club/history": page(),
  "/communities/club/announcements": page(post),
  "/communities/club/announcements/highlights": {
    pinned: [],
    upcoming: [post],
  },
  "/announcements/post": post,
  "/memberships/admin": admin,
  "/memberships/applicant": applicant,
};
