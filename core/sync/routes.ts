import { z } from "zod";
import { instant } from "../fields";
import { ENTITIES } from "../records";
import { route } from "../route";

export const MAX_PUSH_CHANGES = 1000;
export const MAX_PUSH_BYTES = 2 * 1024 * 1024;

// A row is checked on its own, after the request, so that a bad one blocks no other.
const row = z
  .looseObject({ id: z.string().max(64) })
  .describe("The record, with updatedAt; or its id, updatedAt and deletedAt");

const entity = z.string().max(40).describe(ENTITIES.join(", "));

const fieldStamps = z
  .record(z.string().max(100), z.int().min(0))
  .describe("When each field was last edited, in ms; * stands for the rest");

export const change = z.object({
  entity,
  row,
  fieldStamps: fieldStamps.optional(),
});

const cursor = z.string().max(80);

export const pushChanges = route({
  method: "POST",
  path: "/sync/push",
  summary:
    "Send changed records. The last write wins: of each field with fieldStamps, else of the row",
  // The longest trip fits.
  bodyLimit: MAX_PUSH_BYTES,
  body: z.object({
    changes: z
      .array(z.unknown())
      .max(MAX_PUSH_CHANGES)
      .pipe(
        z.array(change.extend({ fieldStamps: z.looseObject({}).optional() })),
      ),
    since: cursor.optional(),
  }),
  response: z.object({
    results: z.array(
      z.object({
        id: z.string(),
        outcome: z.enum(["applied", "superseded", "rejected"]),
        code: z.string().optional(),
        message: z.string().optional(),
        params: z
          .record(z.string(), z.union([z.string(), z.number()]))
          .optional(),
      }),
    ),
    serverTime: instant,
    cursor: cursor
      .optional()
      .describe("Given when a pull from `since` would bring only this push"),
  }),
});

const page = z.object({
  changes: z.array(change),
  cursor,
  more: z.boolean(),
  remaining: z.int().describe("A measure of what is left, for progress"),
  reset: z
    .boolean()
    .describe("The server was restored: this starts over, so upload again"),
  serverTime: instant,
});

export const pullChanges = route({
  method: "GET",
  path: "/sync/pull",
  summary: "Records changed since a cursor, oldest change first",
  query: z.object({ since: cursor.optional() }),
  response: page,
});

export const pullGarage = route({
  method: "GET",
  path: "/sync/garage",
  summary: "The few records that a new device needs to show the Garage",
  response: page,
});

export type PullPage = z.output<typeof page>;
export type PushAnswer = z.output<typeof pushChanges.response>;
export type PushResult = PushAnswer["results"][number];
