import { z } from "zod";
import { requiredText } from "../fields";
import { idParams, route } from "../route";
import {
  clubFieldSchema,
  fieldId,
  MAX_ANSWER,
  MAX_FIELDS,
  MAX_OPTION,
  MAX_OPTIONS,
} from "./clubFields";
import { communitySchema } from "./community";

const fieldParams = idParams.extend({ fieldId });

const renameSchema = z.object({
  from: requiredText(MAX_ANSWER),
  to: requiredText(MAX_OPTION),
});
export type Rename = z.infer<typeof renameSchema>;

export const saveField = route({
  method: "POST",
  path: "/communities/:id/fields",
  summary:
    "Add a field, change the one with this id, or bring a removed one back",
  params: idParams,
  body: z.object({
    field: clubFieldSchema,
    /** Choices that were renamed or merged. Members' values follow. */
    renames: z
      .array(renameSchema)
      .max(2 * MAX_OPTIONS)
      .optional(),
    /** Its place among the fields, from 0. */
    position: z.int().min(0).max(MAX_FIELDS).optional(),
  }),
  response: communitySchema,
});

export const removeField = route({
  method: "DELETE",
  path: "/communities/:id/fields/:fieldId",
  summary: "Remove a field; members keep their values until those are erased",
  params: fieldParams,
  response: communitySchema,
});

const usageSchema = z.object({
  filled: z.number(),
  values: z.array(z.object({ value: z.string(), count: z.number() })),
});
export type FieldUsage = z.infer<typeof usageSchema>;

export const listFieldValues = route({
  method: "GET",
  path: "/communities/:id/fields/:fieldId/values",
  summary: "How many people have a value in a field, and its commonest values",
  params: fieldParams,
  response: usageSchema,
});

export const eraseFieldValues = route({
  method: "DELETE",
  path: "/communities/:id/fields/:fieldId/values",
  summary: "Erase a removed field, with every member's value in it",
  params: fieldParams,
  response: communitySchema,
});
