import { z } from "zod";
import { mediaUrl } from "../fields";
import { route } from "../route";

export const mediaId = z.guid().toLowerCase();
const params = z.object({ id: mediaId });

export const uploadMedia = route({
  method: "POST",
  path: "/media",
  summary:
    "Store a picture: multipart `file` and an optional `id`. Sending an id again changes nothing",
  response: z.object({ url: mediaUrl }),
});

export const downloadMedia = route({
  method: "GET",
  path: "/media/:id",
  summary: "A picture as JPEG, for those who may see what it belongs to",
  params,
  query: z.object({ size: z.enum(["full", "thumb"]).default("full") }),
});

export const removeMedia = route({
  method: "DELETE",
  path: "/media/:id",
  summary: "Delete one of your pictures",
  params,
});

export const listMissingMedia = route({
  method: "GET",
  path: "/media/missing",
  summary: "Your pictures that something refers to but the server lacks",
  query: z.object({ cursor: mediaId.optional() }),
  response: z.object({
    items: z.array(mediaUrl),
    nextCursor: z.string().nullable(),
  }),
});
