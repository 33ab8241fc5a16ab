import { mediaUrl } from "@/core/fields";
import { mediaIdOf } from "@/core/media/urls";
import type { Database } from "../database/types";
import { setHeldMedia } from "../media/holders";
import { discardMedia, isHeld } from "../media/trash";
import type { MembershipRow } from "./tables";

const WAITING_PROOF = "duesProof";
const KEPT_PROOF = "keptDuesProof";
/** The holders of transfer pictures. Their id is the membership's. */
export const PROOF_KINDS = [WAITING_PROOF, KEPT_PROOF];

type Values = (string | null | undefined)[];

/** The ids of those among a member's values that are pictures. */
export const pictureIds = (values: Values): string[] =>
  values
    .flatMap((value) => mediaUrl.safeParse(value).data ?? [])
    .map(mediaIdOf);

export const holdProof = (
  trx: Database,
  membershipId: string,
  url: string,
  userId: string,
) =>
  setHeldMedia(trx, { kind: WAITING_PROOF, id: membershipId }, [url], userId);

/** Once a request is decided its proof belongs to History, and the member can no longer delete it. */
export async function keepProofs(
  trx: Database,
  rows: Pick<MembershipRow, "id" | "proofUrl">[],
): Promise<void> {
  const holders = rows.flatMap(({ id, proofUrl }) =>
    proofUrl
      ? {
          kind: KEPT_PROOF,
          holderId: id,
          mediaId: mediaIdOf(proofUrl),
          communal: 1 as const,
        }
      : [],
  );
  if (holders.length === 0) return;
  await trx
    .insertInto("mediaHolders")
    .values(holders)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function movePictures(
  trx: Database,
  ids: string[],
  fromId: string,
  toId: string,
): Promise<void> {
  if (ids.length === 0) return;
  const holders = await trx
    .deleteFrom("mediaHolders")
    .where("mediaId", "in", ids)
    .where("holderId", "=", fromId)
    .returningAll()
    .execute();
  if (holders.length === 0) return;
  await trx
    .insertInto("mediaHolders")
    .values(holders.map((holder) => ({ ...holder, holderId: toId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Takes these pictures from a request, and deletes those that nothing else shows. */
export async function erasePictures(
  trx: Database,
  membershipId: string,
  urls: Values,
): Promise<void> {
  const ids = pictureIds(urls);
  if (ids.length === 0) return;
  await trx
    .deleteFrom("mediaHolders")
    .where("mediaId", "in", ids)
    .where("holderId", "=", membershipId)
    .where("kind", "<>", KEPT_PROOF)
    .execute();
  await discardMedia(trx, (eb) =>
    eb.and([eb("id", "in", ids), eb.not(isHeld(eb))]),
  );
}
