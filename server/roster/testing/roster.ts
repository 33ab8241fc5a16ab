import { readFileSync } from "node:fs";
import { Problem } from "@/core/problems";
import { exportRoster, importRoster, type Report } from "@/core/roster/routes";
import { routeUrl, type RouteInput } from "@/core/route";
import type { Settings } from "@/core/communities/community";
import { seedCommunity } from "../../communities/testing/fixtures";
import { multipart } from "../../media/testing/pictures";
import type { TestServer } from "../../testing/server";

export const sampleRoster = (name: string) =>
  readFileSync(new URL(`rosters/${name}`, import.meta.url));

type Options = RouteInput<typeof importRoster>["query"];

export const importRequest = (
  id: string,
  file: Buffer | string,
  query?: Options,
) => ({
  url: routeUrl(importRoster, { params: { id }, query }),
  payload: multipart(Buffer.from(file), {}, "roster.csv"),
});

/** A new community with one admin, and that admin's ways to its roster. */
export async function createClub(
  server: TestServer,
  settings?: Partial<Settings>,
) {
  const admin = await server.signIn();
  const { id, adminMembership } = await seedCommunity(server, admin, settings);
  const entries = () =>
    server.context.db
      .selectFrom("memberships")
      .selectAll()
      .where("communityId", "=", id)
      .where("id", "<>", adminMembership.id)
      .orderBy("memberNo")
      .execute();
  return {
    id,
    params: { id },
    admin,
    adminMembership,
    /** All but the admin's own. */
    entries,
    entry: async (memberNo: string) =>
      (await entries()).find((entry) => entry.memberNo === memberNo)!,
    async import(file: Buffer | string, query?: Options): Promise<Report> {
      const response = await server.app.inject({
        ...importRequest(id, file, query),
        method: "POST",
        headers: admin.headers,
      });
      const body = response.json();
      if (response.statusCode >= 400) throw new Problem(body.code, body.params);
      return body;
    },
    export: async () =>
      (await admin.send(exportRoster, { params: { id } })).body,
  };
}
