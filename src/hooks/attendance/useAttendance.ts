import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useMemo } from "react";
import {
  attendanceOf,
  checkInOf,
  indexAttendees,
  undoOf,
  type Person,
  type UnsentCheckIn,
} from "@/core/attendance/list";
import { itemsOf, type Parts } from "@/core/attendance/parts";
import type { Attendee } from "@/core/attendance/schemas";
import { formatError } from "@/src/lib/format";
import {
  attendanceQuery,
  queueCheckIns,
  unsentCheckIns,
  type Activity,
} from "@/src/services/attendance/checkIns";
import { serverNow } from "@/src/services/clock";
import { useCurrentSession } from "@/store/currentSession";
import { showToast } from "@/store/feedback";

const toIndex = (parts: Parts<Attendee>) => indexAttendees(itemsOf(parts));

/** An activity's list, and the changes to it, with or without a signal. For admins. */
export function useAttendance({ id, communityId }: Activity) {
  const session = useCurrentSession();
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    ...attendanceQuery(session, { id, communityId }),
    select: toIndex,
    subscribed: useIsFocused(),
  });
  const queue = useQuery(unsentCheckIns(session, communityId).query).data;
  const list = useMemo(() => {
    const unsent = queue?.filter(({ activityId }) => activityId === id) ?? [];
    return {
      ...attendanceOf(data ?? indexAttendees([]), unsent),
      unsentCount: unsent.length,
    };
  }, [data, queue, id]);

  /** Answers whether this phone has stored them. */
  const save = (checkIns: UnsentCheckIn[]) =>
    queueCheckIns(session, { id, communityId }, checkIns).then(
      () => true,
      (error) => {
        showToast({ tone: "danger", message: formatError(error) });
        return false;
      },
    );

  return {
    ...list,
    query: { data, error, dataUpdatedAt, refetch },
    checkIn: (person: Person, at?: number) =>
      save([checkInOf(person, new Date(at ?? serverNow()).toISOString())]),
    undo(person: Person) {
      const listed = list.find(person.holder);
      return save(listed ? undoOf(listed) : []);
    },
  };
}
export type Attendance = ReturnType<typeof useAttendance>;
