import { z } from "zod";
import { TIME_ZONES } from "../dates";
import { id } from "../fields";
import { cursorQuery, idParams, pageOf, route } from "../route";
import { changedParts, knownParts } from "./parts";
import {
  attendeeSchema,
  checkInSchema,
  MAX_CHECK_INS,
  rosterMemberSchema,
} from "./schemas";

export const putCheckIns = route({
  method: "PUT",
  path: "/announcements/:id/check-ins",
  summary: "Add or undo check-ins, in any order and any number of times",
  params: idParams,
  body: z.object({ checkIns: z.array(checkInSchema).max(MAX_CHECK_INS) }),
  bodyLimit: 256 * MAX_CHECK_INS,
  response: z.object({
    /** How many people have come. */
    count: z.number(),
    /** How many of the check-ins named no member of the community. */
    ignored: z.number(),
  }),
});

export const getAttendanceChanges = route({
  method: "POST",
  path: "/announcements/:id/check-ins/changes",
  summary:
    "Who came or said that they would: the parts of the list that the caller lacks",
  params: idParams,
  body: knownParts,
  response: changedParts(attendeeSchema),
});

export const exportAttendance = route({
  method: "GET",
  path: "/announcements/:id/check-ins.csv",
  summary:
    "Who came, and who said that they would and did not, as a spreadsheet",
  params: idParams,
});

export const listMemberAttendance = route({
  method: "GET",
  path: "/memberships/:id/check-ins",
  summary: "The activities that a member came to, the latest first",
  params: idParams,
  query: cursorQuery,
  response: pageOf(
    z.object({
      announcementId: z.string(),
      title: z.string(),
      cameAt: z.string(),
    }),
  ).extend({ total: z.number() }),
});

export const getRosterChanges = route({
  method: "POST",
  path: "/communities/:id/offline-roster",
  summary:
    "The members for an admin's phone: the parts of the list that the caller lacks",
  params: idParams,
  body: knownParts,
  response: changedParts(rosterMemberSchema).extend({
    asOf: z.string(),
    timeZone: z.enum(TIME_ZONES),
    acceptsPrinted: z.boolean(),
    cardColor: z.string().nullable(),
  }),
});

export const MAX_PORTRAITS = 40;

export const getPortraits = route({
  method: "POST",
  path: "/communities/:id/portraits",
  summary: "Small portraits of members, for an admin's phone",
  params: idParams,
  body: z.object({ membershipIds: z.array(id).min(1).max(MAX_PORTRAITS) }),
  response: z.object({
    /** JPEGs in base 64, by the URL of the picture. */
    portraits: z.record(z.string(), z.string()),
  }),
});
