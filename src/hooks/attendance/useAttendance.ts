import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useMemo } from "react";
import {
  attendanceOf,
  checkInOf,
  undoOf,
  type Person,
  type UnsentCheckIn,
} from "@/core/attendance/list";
import { itemsOf, type Parts } from "@/core/attendance/parts";
import type { Attendee } from "@/core/attendance/schemas";
import {
  attendanceQuery,
  queueCheckIns,
  unsentCheckIns,
  type Activity,
} from "@/src/services/attendance/checkIns";
import { serverNow } from "@/src/services/clock";
import { useCurrentSession } from "@/store/currentSession";
import { useAction } from "../useAction";

interface Change {
  checkIns: UnsentCheckIn[];
  /** Runs if this phone could not store them. */
  onFailure?: () => void;
}

const byHolder = (parts: Parts<Attendee>) =>
  new Map(itemsOf(parts).map((attendee) => [attendee.holder, attendee]));

/** An activity's list, and the changes to it, with or without a signal. For admins. */
export function useAttendance({ id, communityId }: Activity) {
  const session = useCurrentSession();
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    ...attendanceQuery(session, { id, communityId }),
    select: byHolder,
    subscribed: useIsFocused(),
  });
  const queue = useQuery(unsentCheckIns(session, communityId).query).data;
  const list = useMemo(() => {
    const unsent = queue?.filter(({ activityId }) => activityId === id) ?? [];
    return {
      ...attendanceOf(data ?? new Map(), unsent),
      unsentCount: unsent.length,
    };
  }, [data, queue, id]);
  const { run: save } = useAction(({ checkIns, onFailure }: Change) =>
    queueCheckIns(session, { id, communityId }, checkIns).catch((error) => {
      onFailure?.();
      throw error;
    }),
  );

  return {
    ...list,
    query: { data, error, dataUpdatedAt, refetch },
    checkIn(
      person: Person,
      options?: { at?: number } & Pick<Change, "onFailure">,
    ) {
      const at = new Date(options?.at ?? serverNow()).toISOString();
      save({
        checkIns: [checkInOf(person, at)],
        onFailure: options?.onFailure,
      });
    },
    undo(person: Person) {
      const listed = list.find(person.holder);
      if (listed) save({ checkIns: undoOf(listed) });
    },
  };
}
export type Attendance = ReturnType<typeof useAttendance>;
