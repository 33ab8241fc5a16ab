import {
  CancelledError,
  onlineManager,
  queryOptions,
} from "@tanstack/react-query";
import type { UnsentCheckIn } from "@/core/attendance/list";
import { syncParts, type Parts } from "@/core/attendance/parts";
import { getAttendanceChanges, putCheckIns } from "@/core/attendance/routes";
import { MAX_CHECK_INS, type Attendee } from "@/core/attendance/schemas";
import { isProblem } from "@/core/problems";
import { jobQuery } from "../keepFresh";
import { keepAnswer, keptOffline } from "../offline/cache";
import { unsentWork } from "../offline/unsent";
import { serverKey } from "../queryClient";
import type { Session } from "../session/session";

export interface Activity {
  id: string;
  communityId: string;
}

type Queued = UnsentCheckIn & { activityId: string };

export const unsentCheckIns = (session: Session, communityId: string) =>
  unsentWork<Queued[]>(session, "checkIns", {
    communityId,
    adminOnly: true,
    count: (queue) => queue.length,
  });

const identityOf = ({ activityId, holder, at, undone }: Queued) =>
  [activityId, holder, at, undone].join();

function dequeue(session: Session, communityId: string, done: Queued[]) {
  const identities = new Set(done.map(identityOf));
  return unsentCheckIns(session, communityId).update(
    (queue) =>
      queue?.filter((checkIn) => !identities.has(identityOf(checkIn))) ?? null,
  );
}

/** An activity's list. Each fetch first sends this phone's check-ins, which stay queued until the saved list has them. */
export function attendanceQuery(
  session: Session,
  { id, communityId }: Activity,
) {
  const params = { id };
  const query = {
    queryKey: serverKey(getAttendanceChanges, { params }),
    ...keptOffline({ communityId, adminOnly: true, large: true }),
  };
  return queryOptions({
    ...query,
    async queryFn({ signal }): Promise<Parts<Attendee>> {
      const queue = (await unsentCheckIns(session, communityId).read()) ?? [];
      const sent = queue
        .filter(({ activityId }) => activityId === id)
        .slice(0, MAX_CHECK_INS);
      const checkIns = sent.map(({ membershipId, holder, at, undone }) => ({
        membershipId,
        holder,
        at,
        undone,
      }));
      if (sent.length > 0)
        await session.api(putCheckIns, { params, body: { checkIns } });

      const { parts } = await syncParts(
        session.queries.getQueryData<Parts<Attendee>>(query.queryKey) ?? {},
        (body) => session.api(getAttendanceChanges, { params, body }),
      );
      if (sent.length > 0 && !signal.aborted) {
        await keepAnswer(session, query, parts);
        await dequeue(session, communityId, sent);
      }
      return parts;
    },
  });
}

/** Resolves once the server has all of this phone's check-ins for a community. */
export async function sendCheckIns(
  session: Session,
  communityId: string,
): Promise<void> {
  const { read } = unsentCheckIns(session, communityId);
  for (let queue = await read(); queue?.[0]; queue = await read()) {
    const id = queue[0].activityId;
    try {
      await session.queries.fetchQuery(
        attendanceQuery(session, { id, communityId }),
      );
    } catch (error) {
      if (error instanceof CancelledError) continue;
      if (!isProblem(error, "notFound", "notAnActivity")) throw error;
      // The activity was deleted, and its list with it.
      await dequeue(
        session,
        communityId,
        queue.filter(({ activityId }) => activityId === id),
      );
    }
  }
}

export const sendingJob = (session: Session, communityId: string) =>
  jobQuery(`sendCheckIns ${communityId}`, () =>
    sendCheckIns(session, communityId),
  );

/** Resolves once they are stored on this phone. They are sent whenever there is a signal. */
export async function queueCheckIns(
  session: Session,
  { id: activityId, communityId }: Activity,
  checkIns: UnsentCheckIn[],
): Promise<void> {
  await unsentCheckIns(session, communityId).update((queue) => [
    ...(queue ?? []),
    ...checkIns.map((checkIn) => ({ ...checkIn, activityId })),
  ]);
  const { queryKey } = sendingJob(session, communityId);
  // With no signal, a send that has failed already is left to its next retry.
  if (
    onlineManager.isOnline() ||
    !session.queries.getQueryState(queryKey)?.error
  )
    void session.queries.invalidateQueries({ queryKey });
}
