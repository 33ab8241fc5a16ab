import { z } from "zod";
import { cardDetailSchema } from "../cards/schemas";
import { membershipSchema } from "../communities/membership";
import { id, instant } from "../fields";

export const MAX_CHECK_INS = 1000;

export const checkInSchema = z
  .object({
    membershipId: id.toLowerCase().optional(),
    /** In place of the id, for a card of someone who joined after the gate last synced. */
    holder: z
      .string()
      .regex(/^[0-9a-f]{16}$/)
      .optional(),
    at: instant,
    /** Takes back the check-in that has this very `at`. */
    undone: z.boolean().optional(),
  })
  .refine((checkIn) => checkIn.membershipId ?? checkIn.holder, {
    error: "required",
    path: ["membershipId"],
  });
export type CheckIn = z.infer<typeof checkInSchema>;

/** Someone who came to an activity, or said that they would. */
export const attendeeSchema = z.object({
  membershipId: z.string(),
  holder: z.string(),
  name: z.string(),
  memberNo: z.string().nullable(),
  going: z.boolean(),
  /** When they were first checked in. Null if they did not come. */
  cameAt: z.string().nullable(),
  /** The `at` of each of their check-ins. To take them off the list, undo them all. */
  checkIns: z.array(z.string()),
});
export type Attendee = z.infer<typeof attendeeSchema>;

/** A member as an admin's phone keeps them. */
export const rosterMemberSchema = membershipSchema.extend({
  /** What stands for the membership in a phone's card. */
  holder: z.string(),
  /** The card's photo: the membership's, or else the account's. */
  portraitUrl: z.string().nullable(),
  cardDetails: z.array(cardDetailSchema).optional(),
  /** Folded text to search in, which starts with the name. */
  search: z.string(),
  /** Cards printed up to this second are void. */
  printedVoidUpTo: z.number().optional(),
  /** The serials of cards that were printed before a merge, under another id. */
  printedSerials: z.array(z.string()).optional(),
});
export type RosterMember = z.infer<typeof rosterMemberSchema>;
