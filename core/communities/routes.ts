import { z } from "zod";
import { id, text } from "../fields";
import { cursorQuery, idParams, pageOf, route } from "../route";
import {
  communitySchema,
  listingSchema,
  newCommunitySchema,
  settingsSchema,
} from "./community";
import { membershipSchema } from "./membership";
import {
  applicationSchema,
  memberEditSchema,
  ownDetailsSchema,
} from "./requests";
import { STATUSES } from "./status";

export const MAX_SEARCH = 100;
const searchQuery = cursorQuery.extend({ q: text(MAX_SEARCH).optional() });

export const createCommunity = route({
  method: "POST",
  path: "/communities",
  summary: "Start a community, as its first admin",
  body: newCommunitySchema,
  response: communitySchema,
});

export const discoverCommunities = route({
  method: "GET",
  path: "/communities",
  summary: "Listed communities, searched by name or city",
  query: searchQuery,
  response: pageOf(listingSchema),
});

export const listMyCommunities = route({
  method: "GET",
  path: "/me/communities",
  summary: "The communities that I belong or have applied to, in one page",
  response: pageOf(communitySchema),
});

export const listSoleAdminships = route({
  method: "GET",
  path: "/me/sole-adminships",
  summary: "The communities whose only admin I am, in one page",
  response: pageOf(communitySchema.pick({ id: true, name: true })),
});

export const getCommunity = route({
  method: "GET",
  path: "/communities/:id",
  summary: "A community, with my membership of it",
  params: idParams,
  response: communitySchema,
});

export const updateCommunity = route({
  method: "PATCH",
  path: "/communities/:id",
  summary: "Change a community's settings",
  params: idParams,
  body: settingsSchema.partial(),
  response: communitySchema,
});

export const deleteCommunity = route({
  method: "DELETE",
  path: "/communities/:id",
  summary: "Delete a community; `confirm` repeats its name",
  params: idParams,
  query: z.object({ confirm: text(200).default("") }),
});

const inviteSchema = z.object({ code: z.string(), url: z.string() });

export const getInvite = route({
  method: "GET",
  path: "/communities/:id/invite",
  summary: "The invite link",
  params: idParams,
  response: inviteSchema,
});

export const replaceInvite = route({
  method: "POST",
  path: "/communities/:id/invite",
  summary: "Replace the invite link; the old one stops working",
  params: idParams,
  body: z.object({ requestId: id.optional() }),
  response: inviteSchema,
});

export const followInvite = route({
  method: "POST",
  path: "/invites/:code",
  summary: "Follow an invite link, which lets me see and join its community",
  params: z.object({ code: text(100) }),
  response: communitySchema,
});

export const joinCommunity = route({
  method: "POST",
  path: "/communities/:id/memberships",
  summary: "Join an open community, or apply to join",
  params: idParams,
  body: applicationSchema,
  response: membershipSchema,
});

/** Besides the statuses: views of the member list that an admin works from. */
export const MEMBER_VIEWS = [
  /** Applications and requests to renew, oldest first. */
  "waiting",
  /** Active, expired and suspended. */
  "current",
  "expiring",
  "admins",
  "unclaimed",
  /** Left, removed, rejected and withdrawn. */
  "former",
] as const;
export const memberFilter = z.enum([...STATUSES, ...MEMBER_VIEWS]);
export type MemberFilter = z.infer<typeof memberFilter>;

export const listMembers = route({
  method: "GET",
  path: "/communities/:id/memberships",
  summary: "Members by name; `q` searches name, number, plate and phone",
  params: idParams,
  query: searchQuery.extend({ status: memberFilter.optional() }),
  response: pageOf(membershipSchema),
});

export const countMembers = route({
  method: "GET",
  path: "/communities/:id/member-counts",
  summary: "How many members are active, expiring soon, expired and suspended",
  params: idParams,
  response: z.object({
    active: z.number(),
    expiring: z.number(),
    expired: z.number(),
    suspended: z.number(),
  }),
});

export const getMembership = route({
  method: "GET",
  path: "/memberships/:id",
  summary: "One membership, for its person and the admins",
  params: idParams,
  response: membershipSchema,
});

export const editMembership = route({
  method: "PATCH",
  path: "/memberships/:id",
  summary: "Correct a member's name, number, validity or contact details",
  params: idParams,
  body: memberEditSchema,
  response: membershipSchema,
});

export const editOwnDetails = route({
  method: "PATCH",
  path: "/memberships/:id/details",
  summary: "Change my own photo, phone number or vehicle",
  params: idParams,
  body: ownDetailsSchema,
  response: membershipSchema,
});
