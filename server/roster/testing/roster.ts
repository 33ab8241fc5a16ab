import { readFileSync } from "node:fs";
import { Problem, type Language } from "@/core/problems";
import type { Report } from "@/core/roster/reportSchema";
import { exportRoster, importRoster } from "@/core/roster/routes";
import { routeUrl, type RouteInput } from "@/core/route";
import type { Settings } from "@/core/communities/community";
import { createCommunity, getCommunity } from "@/core/communities/routes";
import { membershipView } from "../../communities/rows";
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
  const { id, membership } = await admin.call(createCommunity, {
    body: { name: "Vario Riders", ...settings },
  });
  const adminMembership = membership!;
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
    fields: async () =>
      (await admin.call(getCommunity, { params: { id } })).form.questions,
    /** The same as an admin sees them, with the club's fields by label. */
    async members() {
      const { db, now } = server.context;
      const community = await db
        .selectFrom("communities")
        .selectAll()
        .where("id", "=", id)
        .executeTakeFirstOrThrow();
      return (await entries())
        .map(membershipView(community, now(), "admin"))
        .map((member) => ({
          ...member,
          fields: Object.fromEntries(
            member.answers.map(({ label, value }) => [label, value]),
          ),
        }));
    },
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
    export: async (language?: Language) =>
      (await admin.send(exportRoster, { params: { id }, query: { language } }))
        .body,
  };
}
