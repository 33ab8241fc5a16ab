import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { MAX_PICTURE_BYTES } from "@/core/media/limits";
import {
  downloadMedia,
  listMissingMedia,
  mediaId,
  removeMedia,
  uploadMedia,
} from "@/core/media/routes";
import { mediaUrlOf } from "@/core/media/urls";
import { Problem } from "@/core/problems";
import { parseOrRefuse } from "@/core/problems/fromIssue";
import type { Context } from "../context";
import { serve } from "../http/serve";
import { readUpload } from "../http/upload";
import { findReadableFile } from "./access";
import { storeKeys } from "./stores/store";
import { discardMedia, emptyTrash, isCommunal, isHeld } from "./trash";
import { savePicture } from "./uploads";

const MISSING_PAGE = 1000;
const uploadFields = z.object({ id: mediaId.optional() });

export function mediaRoutes(app: FastifyInstance, context: Context): void {
  const { db, store } = context;

  serve(app, uploadMedia, async ({ caller, reply }) => {
    const { bytes, fields } = await readUpload(reply, MAX_PICTURE_BYTES);
    const { id } = parseOrRefuse(uploadFields, fields);
    return { url: await savePicture(context, caller.userId, bytes, id) };
  });

  serve(app, downloadMedia, async ({ caller, params, query, reply }) => {
    const file = await findReadableFile(context, caller.userId, params.id);
    const bytes = file && (await store.get(storeKeys(file)[query.size]));
    if (!bytes) throw new Problem("notFound");
    // The app keeps its own copies, which it can clear at sign-out; a browser's cache it cannot.
    await reply
      .type("image/jpeg")
      .header("cache-control", "no-store")
      .send(bytes);
  });

  serve(app, removeMedia, async ({ caller, params }) => {
    const discarded = await db
      .transaction()
      .execute((trx) =>
        discardMedia(trx, (eb) =>
          eb.and([
            eb("id", "=", params.id),
            eb("ownerId", "=", caller.userId),
            eb.not(isCommunal(eb)),
          ]),
        ),
      );
    if (discarded === 0) throw new Problem("notFound");
    await emptyTrash(context);
  });

  serve(app, listMissingMedia, async ({ caller, query }) => {
    const rows = await db
      .selectFrom("media")
      .select("id")
      .where("ownerId", "=", caller.userId)
      .where("bytes", "=", 0)
      .where("deleted", "=", 0)
      .where("id", ">", query.cursor ?? "")
      .where(isHeld)
      .orderBy("id")
      .limit(MISSING_PAGE)
      .execute();
    return {
      items: rows.map((row) => mediaUrlOf(row.id)),
      nextCursor: rows[MISSING_PAGE - 1]?.id ?? null,
    };
  });
}
