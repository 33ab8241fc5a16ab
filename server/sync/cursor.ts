import { randomBytes } from "node:crypto";
import { Problem } from "@/core/problems";
import type { Database } from "../database/types";

/**
 * Call on a restored database before it serves. No cursor from before is honoured, so
 * every device pulls from the start and uploads what the backup lacked.
 */
export async function startEpoch(db: Database): Promise<void> {
  await db.deleteFrom("syncEpoch").execute();
  await db
    .insertInto("syncEpoch")
    .values({ value: randomBytes(6).toString("hex") })
    .execute();
}

export const cursorOf = (epoch: string, seq: number) => `${epoch}.${seq}`;

export function parseCursor(cursor: string | undefined) {
  if (!cursor || cursor === "0") return undefined;
  const [, epoch, seq] = /^([0-9a-f]{12})\.(\d{1,15})$/.exec(cursor) ?? [];
  if (!epoch) throw new Problem("invalid", { field: "since" });
  return { epoch, seq: Number(seq) };
}

/**
 * How far one record moves its owner's counter: a step for each kilobyte begun. A fixed
 * span of the counter is then a page that is bounded in both rows and bytes.
 */
export const stepsFor = (size: number) => Math.max(1, Math.ceil(size / 1024));
export const PAGE_STEPS = 1000;
