import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import {
  exportAttendance,
  getAttendanceChanges,
  listMemberAttendance,
  putCheckIns,
} from "@/core/attendance/routes";
import { requireMembershipAccess } from "../communities/access";
import type { Feature } from "../feature";
import { serve } from "../http/serve";
import { allAttendees, attendanceChanges } from "./attendees";
import { requireActivity, saveCheckIns } from "./checkIns";
import { attendanceCsv } from "./export";
import { pageOfAttendance } from "./memberAttendance";
import { offlineRosterRoutes } from "./offlineRoster";

export const attendance: Feature = {
  routes(app, context) {
    const { db } = context;

    serve(app, putCheckIns, ({ params, body, caller }) =>
      saveCheckIns(context, params.id, caller.userId, body.checkIns),
    );

    serve(app, getAttendanceChanges, async ({ params, body, caller }) => {
      const { activity } = await requireActivity(db, params.id, caller.userId);
      return attendanceChanges(db, activity, body.versions);
    });

    serve(app, exportAttendance, async ({ params, caller, reply }) => {
      const { activity, community } = await requireActivity(
        db,
        params.id,
        caller.userId,
      );
      const attendees = await allAttendees(db, activity);
      await reply
        .type("text/csv; charset=utf-8")
        .header("content-disposition", 'attachment; filename="attendance.csv"')
        .header("cache-control", "no-store")
        // Whole, so that it states its length and a phone can tell when it is cut off.
        .send(
          await buffer(
            Readable.from(attendanceCsv(attendees, community.timeZone)),
          ),
        );
    });

    serve(app, listMemberAttendance, async ({ params, query, caller }) => {
      await requireMembershipAccess(db, params.id, caller.userId, "either");
      return pageOfAttendance(db, params.id, query.cursor);
    });

    offlineRosterRoutes(app, context);
  },
};
