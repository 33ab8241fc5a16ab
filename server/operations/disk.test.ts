import { afterAll, expect, test } from "vitest";
import { refreshSession } from "@/core/accounts/routes";
import { createAnnouncement } from "@/core/announcements/routes";
import * as gateRoutes from "@/core/attendance/routes";
import { CHECK_PAGE_PATH } from "@/core/cards/routes";
import { membershipAction } from "@/core/communities/actionRoutes";
import { joinCommunity } from "@/core/communities/routes";
import { MEGABYTE } from "@/core/media/limits";
import { getHealth } from "@/core/operations/routes";
import { importRoster } from "@/core/roster/routes";
import { pushChanges } from "@/core/sync/routes";
import { phoneOf, seedClub } from "../cards/testing/holder";
import { sendPicture } from "../media/testing/pictures";
import { createTestServer } from "../testing/server";
import { freeBytes, requireDiskRoom } from "./disk";

const server = await createTestServer({ LOG_LEVEL: "silent" });
afterAll(() => server.close());

test.each([
  ["low", 2, 200],
  ["full", 50, 507],
])(
  "on a disk that is %s, bulk writes stop while sign-in, approval and cards go on",
  async (disk, timesFree, postStatus) => {
    const { config } = server.context;
    config.diskReserveMb = (timesFree * freeBytes(config.dataDir)) / MEGABYTE;
    const { admin, community, online } = await seedClub(server);
    const params = { id: community.id };

    for (const refused of [
      await sendPicture(server, admin),
      await admin.send(pushChanges, { body: { changes: [] } }),
      await admin.send(importRoster, { params }),
    ])
      expect(refused.json().code).toBe("serverDiskFull");
    const post = { kind: "announcement", title: "Dues", body: "" };
    expect(
      (await admin.send(createAnnouncement, { params, body: post })).statusCode,
    ).toBe(postStatus);
    const health = await server.anonymous.send(getHealth);
    expect([health.statusCode, health.json()]).toEqual([
      503,
      { status: "degraded", disk, mail: "off" },
    ]);

    const ani = await server.signIn();
    await ani.call(refreshSession, {
      body: { refreshToken: ani.refreshToken },
    });
    const { id } = await ani.call(joinCommunity, {
      params,
      body: { name: "Ani" },
    });
    await admin.call(membershipAction("approve"), { params: { id }, body: {} });
    const card = await phoneOf(server, ani).takeCard();
    expect(await online(card.show())).toMatchObject({ kind: "valid" });
  },
);

test("a full disk refuses nothing that a gate or the check page asks", () => {
  const config = { ...server.context.config, diskReserveMb: Infinity };
  const paths = Object.values(gateRoutes).flatMap(({ method, path }) =>
    path && method !== "GET" ? path : [],
  );
  expect(paths).toContain("/communities/:id/offline-roster");
  for (const path of [...paths, CHECK_PAGE_PATH])
    expect(() => requireDiskRoom(config, "POST", path), path).not.toThrow();
});
