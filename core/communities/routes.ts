import { z } from "zod";
import { id, text } from "../fields";
import { cursorQuery, idParams, pageOf, route } from "../route";
import {
  communitySchema,
  listingSchema,
  newCommunitySchema,
  settingsChangesSchema,
} from "./community";
import {
  MAX_PASTED,
  MAX_SEARCH,
  memberFilterSchema,
  memberOrderSchema,
} from "./memberList";
import { membershipSchema } from "./membership";
import {
  applicationSchema,
  memberEditSchema,
  newMemberSchema,
  ownDetailsSchema,
} from "./requests";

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
  body: settingsChangesSchema,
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

export const listMembers = route({
  method: "GET",
  path: "/communities/:id/memberships",
  summary:
    "Members by name, or by `sort`; `q` searches numbers, details and fields",
  params: idParams,
  query: cursorQuery.extend({
    ...memberFilterSchema.shape,
    ...memberOrderSchema.shape,
  }),
  response: pageOf(membershipSchema),
});

export const selectMembers = route({
  method: "POST",
  path: "/communities/:id/member-selection",
  summary:
    "The ids of all who pass a filter, or whose number is in a pasted list",
  params: idParams,
  body: memberFilterSchema.extend({ numbers: text(MAX_PASTED).optional() }),
  response: z.object({
    ids: z.array(z.string()),
    /** The first 50 in full. */
    items: z.array(membershipSchema),
    /** What in the list is nobody's number. */
    notFound: z.array(z.string()),
  }),
});

export const addMember = route({
  method: "POST",
  path: "/communities/:id/entries",
  summary: "Add a member who has no account yet",
  params: idParams,
  body: newMemberSchema,
  response: membershipSchema,
});

export const MAX_DELETED_AT_ONCE = 1000;

export const deleteEntries = route({
  method: "POST",
  path: "/communities/:id/entries/delete",
  summary: "Delete entries that nobody has claimed; claimed ones are kept",
  params: idParams,
  body: z.object({ ids: z.array(id).min(1).max(MAX_DELETED_AT_ONCE) }),
  response: z.object({ deleted: z.number(), kept: z.number() }),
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
    /** Those of them who have no account yet. */
    unclaimed: z.number(),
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
  summary: "Correct a member's name, number, validity, details or fields",
  params: idParams,
  body: memberEditSchema,
  response: membershipSchema,
});

export const editOwnDetails = route({
  method: "PATCH",
  path: "/memberships/:id/details",
  summary: "Change my own details, or my answers to the fields that I am asked",
  params: idParams,
  body: ownDetailsSchema,
  response: membershipSchema,
});
