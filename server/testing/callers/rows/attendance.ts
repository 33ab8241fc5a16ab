import * as routes from "@/core/attendance/routes";
import { postActivity } from "../../../attendance/testing/gate";
import { callerRow } from "../row";
import { ADMINS, MEMBERS, type World } from "../world";

const checkInOf = ({ entries }: World, at: string) => ({
  checkIns: [{ membershipId: entries.member!.id, at }],
});

/** With someone checked in, so that a leak would have a row to show. */
async function ofActivity(world: World) {
  const { people, community, server } = world;
  const { id } = await postActivity(
    people.founder,
    community.id,
    server.context.now(),
  );
  const params = { id };
  await people.founder.call(routes.putCheckIns, {
    params,
    body: checkInOf(world, "2027-01-01T00:00:00Z"),
  });
  return { params };
}

export const rows = [
  callerRow({
    route: routes.putCheckIns,
    allowed: ADMINS,
    request: async (world) => ({
      ...(await ofActivity(world)),
      body: checkInOf(world, "2027-01-01T00:05:00Z"),
    }),
  }),
  callerRow({
    route: routes.getAttendanceChanges,
    allowed: ADMINS,
    request: async (world) => ({
      ...(await ofActivity(world)),
      body: { versions: {} },
    }),
  }),
  callerRow({
    route: routes.exportAttendance,
    allowed: ADMINS,
    request: ofActivity,
  }),
  callerRow({
    route: routes.listMemberAttendance,
    allowed: MEMBERS,
    request: ({ entries }) => ({ params: { id: entries.member!.id } }),
  }),
  callerRow({
    route: routes.getRosterChanges,
    allowed: ADMINS,
    request: ({ community }) => ({
      params: { id: community.id },
      body: { versions: {} },
    }),
  }),
  callerRow({
    route: routes.getPortraits,
    allowed: ADMINS,
    request: ({ community, entries }) => ({
      params: { id: community.id },
      body: { membershipIds: [entries.member!.id] },
    }),
  }),
];
