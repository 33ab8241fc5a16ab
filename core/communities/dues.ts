import type { Ask, Dues } from "./community";

export type DuesPurpose = "join" | "renew";

export const duesAmount = (dues: Dues, purpose: DuesPurpose): number =>
  purpose === "join" ? dues.joinIdr : dues.renewIdr;

/** A club that states only one of the two amounts charges nothing for the other. */
export const isFree = (dues: Dues, purpose: DuesPurpose): boolean =>
  duesAmount(dues, purpose) === 0 && dues.joinIdr + dues.renewIdr > 0;

/** Whether a request needs a picture of the transfer. Someone who is a member already has no joining fee to show. */
export function proofAsked(
  dues: Dues,
  purpose: DuesPurpose,
  statedMemberNo?: string | null,
): Ask {
  if (isFree(dues, purpose)) return "off";
  return dues.proof === "required" && purpose === "join" && statedMemberNo
    ? "optional"
    : dues.proof;
}
