import { z } from "zod";
import { mediaUrl } from "../fields";
import type { Ask, Dues } from "./community";

export type DuesPurpose = "join" | "renew";

export const duesAmount = (dues: Dues, purpose: DuesPurpose): number =>
  purpose === "join" ? dues.joinIdr : dues.renewIdr;

/** A club that states only one of the two amounts charges nothing for the other. */
const isFree = (dues: Dues, purpose: DuesPurpose): boolean =>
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

/** The one bank account number in a club's instructions, as a banking app takes it. */
export function accountNumberIn(instructions: string): string | undefined {
  const numbers = (instructions.match(/\d+(?:[ -]\d+)*/g) ?? [])
    .map((number) => number.replace(/\D/g, ""))
    .filter((digits) => digits.length >= 9);
  return numbers.length === 1 ? numbers[0] : undefined;
}

/** The form of a request to renew. */
export const renewalFormFor = (dues: Dues) =>
  z
    .object({ proofUrl: mediaUrl.nullable() })
    .refine(
      ({ proofUrl }) => proofUrl || proofAsked(dues, "renew") !== "required",
      {
        error: "proofRequired",
        path: ["proofUrl"],
      },
    );

/** Whether there is anything to show or ask before this kind of request. */
export const hasDues = (dues: Dues, purpose: DuesPurpose): boolean =>
  !isFree(dues, purpose) &&
  (duesAmount(dues, purpose) > 0 ||
    dues.instructions !== "" ||
    dues.proof !== "off");
