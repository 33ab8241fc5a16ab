import { Problem } from "@/core/problems";
import { notDeleted } from "../communities/access";
import type { Context } from "../context";
import { findLinkedCommunity } from "../links/preview";

async function isKnown({ db }: Context, email: string): Promise<boolean> {
  const account = db
    .selectFrom("users")
    .select("id")
    .where("email", "=", email);
  const imported = db
    .selectFrom("memberships")
    .innerJoin("communities", "communities.id", "memberships.communityId")
    .select("memberships.id")
    .where("email", "=", email)
    .where("userId", "is", null)
    .where("status", "=", "active")
    .where(notDeleted);
  return (await account.unionAll(imported).limit(1).execute()).length > 0;
}

/** Call it once the address is proved, so that the answer tells nobody else who has an account. */
export async function requireSignUpAllowed(
  context: Context,
  email: string,
  invite: string | undefined,
): Promise<void> {
  const { signUp, founders } = context.config;
  if (signUp === "open" || founders?.includes(email)) return;
  if (await isKnown(context, email)) return;
  for (const kind of ["invite", "claim"] as const)
    if (invite && (await findLinkedCommunity(context, { kind, code: invite })))
      return;
  throw new Problem("inviteNeeded");
}
