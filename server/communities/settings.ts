import { changesOf } from "@/core/communities/changes";
import {
  cardDetailKeys,
  lacksRules,
  withSettings,
  type Settings,
  type SettingsChanges,
} from "@/core/communities/community";
import type { Rename } from "@/core/communities/fieldRoutes";
import { Problem } from "@/core/problems";
import { revokeCards } from "../cards/revoke";
import type { Context } from "../context";
import type { Bus } from "../realtime/bus";
import { lockAsAdmin } from "./access";
import { requirePhone } from "./details";
import { followFieldChanges } from "./fields";
import { writeHistory } from "./history";
import { changedFields } from "./membershipWrites";
import { holdLogo } from "./pictures";
import { settingsColumns, toSettings } from "./rows";

/** The settings as they are stored after these changes, or a refusal. */
export function checkedSettings<Before extends Settings>(
  before: Before,
  changes: SettingsChanges,
): Before {
  const after = withSettings(before, changes);
  if (lacksRules(after) && !lacksRules(before))
    throw new Problem("noRulesToAccept", { field: "rules" });
  const shown = cardDetailKeys(after.form);
  return {
    ...after,
    cardDetails: [...new Set(after.cardDetails)].filter((key) =>
      shown.includes(key),
    ),
    contacts: after.contacts.map((contact, index) => ({
      ...contact,
      phone:
        contact.phone && requirePhone(contact.phone, `contacts.${index}.phone`),
    })),
  };
}

export const publishSettings = (bus: Bus, communityId: string): void =>
  bus.publish({
    audience: { membersOf: communityId },
    event: { type: "community.updated", communityId },
  });

/** `changesTo` is given the settings as they stand under the lock. `renames` are by field id. */
export async function changeSettings(
  { db, bus, now }: Context,
  communityId: string,
  userId: string,
  changesTo: (settings: Settings) => SettingsChanges,
  renames: ReadonlyMap<string, Rename[]> = new Map(),
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const { community } = await lockAsAdmin(trx, communityId, userId);
    const before = toSettings(community);
    const after = checkedSettings(before, changesTo(before));
    const fields = changedFields(before, after);
    const renamed = [...renames.values()].some((list) => list.length > 0);
    if (renamed && !fields.includes("form")) fields.push("form");
    if (fields.length === 0) return;

    if (fields.includes("form")) {
      const { questions } = after.form;
      await followFieldChanges(trx, community, questions, renames, now());
    }
    await trx
      .updateTable("communities")
      // Setting the id, even to itself, would make SQLite visit every row that points to it.
      .set(changesOf(community, settingsColumns(after)))
      .where("id", "=", communityId)
      .execute();
    await holdLogo(trx, communityId, after.logoUrl, userId);
    const turnedOff = before.cardEnabled && !after.cardEnabled;
    if (turnedOff || fields.includes("timeZone"))
      await revokeCards(trx, { communityId }, now());
    await writeHistory(
      trx,
      { communityId, actorId: userId, action: "settings", details: { fields } },
      now(),
    );
  });
  publishSettings(bus, communityId);
}
