import type { Entity, RecordInput } from "@/core/records";
import { MAX_PUSH_CHANGES, pushChanges } from "@/core/sync/routes";
import type { Account } from "../support/server";

/** Gives an account records over HTTP, as another of its devices would. Name vehicles first. */
export async function pushRecords(
  { call }: Pick<Account, "call">,
  records: { [E in Entity]?: RecordInput<E>[] },
) {
  const updatedAt = new Date().toISOString();
  const all = Object.entries(records).flatMap(([entity, rows]) =>
    rows.map((row) => ({ entity, row: { ...row, updatedAt } })),
  );
  for (let at = 0; at < all.length; at += MAX_PUSH_CHANGES) {
    const changes = all.slice(at, at + MAX_PUSH_CHANGES);
    const { results } = await call(pushChanges, { body: { changes } });
    const refused = results.find(({ outcome }) => outcome !== "applied");
    if (refused) throw new Error(JSON.stringify(refused));
  }
}
