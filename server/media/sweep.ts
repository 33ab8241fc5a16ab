import { DAY_MS } from "@/core/dates";
import { UNUSED_MEDIA_DAYS } from "@/core/media/limits";
import type { Context } from "../context";
import { isHeld, purgeMedia } from "./trash";

/** Notes when a picture was first seen unused, and removes it if it stays so. */
export async function sweepUnusedMedia({ db, now }: Context): Promise<void> {
  await db
    .updateTable("media")
    .set({ unusedSince: null })
    .where("unusedSince", "is not", null)
    .where(isHeld)
    .execute();
  await db
    .updateTable("media")
    .set({ unusedSince: now() })
    .where("unusedSince", "is", null)
    .where((eb) => eb.not(isHeld(eb)))
    .execute();
  const cutoff = now() - UNUSED_MEDIA_DAYS * DAY_MS;
  await db
    .transaction()
    .execute((trx) =>
      purgeMedia(trx, (eb) =>
        eb.and([eb("unusedSince", "<=", cutoff), eb.not(isHeld(eb))]),
      ),
    );
}
