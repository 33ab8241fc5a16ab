import { z } from "zod";
import { idParams, route } from "../route";

export const getHealth = route({
  method: "GET",
  path: "/health",
  summary:
    "The state of the database, disk and mail; 503 while the disk is short",
  public: true,
  response: z.object({
    status: z.enum(["ok", "degraded"]),
    disk: z.enum(["ok", "low", "full"]),
    mail: z.enum(["ok", "failing", "off"]),
  }),
});

export const showPrivacyPage = route({
  method: "GET",
  path: "/privacy",
  summary: "A page that says what is kept, who sees it and how to delete it",
  public: true,
  query: z.object({ lang: z.enum(["en", "id"]).optional() }),
});

export const getRestoreNotice = route({
  method: "GET",
  path: "/communities/:id/restore-notice",
  summary:
    "The instant that a restore went back to, until this admin dismisses it",
  params: idParams,
  response: z.object({ restoredTo: z.string().nullable() }),
});

export const dismissRestoreNotice = route({
  method: "DELETE",
  path: getRestoreNotice.path,
  summary: "Stop showing me the notice of a restore",
  params: idParams,
});
