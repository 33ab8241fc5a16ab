import { Problem } from "@/core/problems";
import { useSession } from "@/store/session";

/** An answer that arrives after another person has signed in must not reach their database. */
export async function forSamePerson<Answer>(
  request: Promise<Answer>,
): Promise<Answer> {
  const askedFor = useSession.getState().user?.id;
  const answer = await request;
  if (useSession.getState().user?.id !== askedFor)
    throw new Problem("unauthorized");
  return answer;
}
