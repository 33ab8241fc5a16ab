import { afterAll, beforeAll } from "vitest";
import type { NewCommunity } from "@/core/communities/community";
import type { Action } from "@/core/communities/machine";
import type { ActionOptions } from "@/core/communities/actionOptions";
import type { Application } from "@/core/communities/requests";
import { listHistory, membershipAction } from "@/core/communities/actionRoutes";
import * as routes from "@/core/communities/routes";
import type { RouteInput } from "@/core/route";
import {
  createTestServer,
  type Person,
  type TestServer,
} from "../../testing/server";

export const act = (
  person: Person,
  action: Action,
  { id }: { id: string },
  body: ActionOptions = {},
) => person.call(membershipAction(action), { params: { id }, body });

export const codeOf = (attempt: Promise<unknown>) =>
  attempt.then(
    () => "ok",
    (problem) => problem.code,
  );

/** One server for a test file, and a way to start communities on it through the routes. */
export function clubServer() {
  const site = {
    server: undefined as unknown as TestServer,
    async found(settings: Partial<NewCommunity> = {}) {
      const admin = await site.server.signIn();
      const community = await admin.call(routes.createCommunity, {
        body: { name: "Vario Riders", ...settings },
      });
      const params = { id: community.id };
      const apply = (person: Person, details: Partial<Application> = {}) =>
        person.call(routes.joinCommunity, {
          params,
          body: { name: person.user.displayName, ...details },
        });
      async function applicant(details?: Partial<Application>) {
        const person = await site.server.signIn();
        return { ...person, membership: await apply(person, details) };
      }
      async function member(options?: ActionOptions) {
        const person = await applicant();
        const membership = await act(
          admin,
          "approve",
          person.membership,
          options,
        );
        return { ...person, membership };
      }
      return {
        community,
        params,
        admin: { ...admin, membership: community.membership! },
        apply,
        applicant,
        member,
        async secondAdmin() {
          const person = await member();
          return {
            ...person,
            membership: await act(admin, "promote", person.membership),
          };
        },
        list: async (query?: RouteInput<typeof routes.listMembers>["query"]) =>
          (await admin.call(routes.listMembers, { params, query })).items,
        history: async () => (await admin.call(listHistory, { params })).items,
      };
    },
  };
  beforeAll(async () => {
    site.server = await createTestServer();
    site.server.setTime("2027-01-10T03:00:00Z");
  });
  afterAll(() => site.server.close());
  return site;
}
