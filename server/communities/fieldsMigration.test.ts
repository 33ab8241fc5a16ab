import { expect, test } from "vitest";
import * as routes from "@/core/communities/routes";
import { startOnReleasedData } from "../testing/released";
import { codeOf } from "./testing/club";

test("what release 0.1.0 stored opens with its answers and numbers", async () => {
  const { server, facts } = await startOnReleasedData();
  const { call } = await server.signIn(facts.people.admin.email);
  const params = { id: facts.communityId };
  const list = async (query = {}) =>
    (await call(routes.listMembers, { params, query })).items;

  const before = facts.answers
    .filter(({ url }) => url.startsWith("/memberships/"))
    .map(({ body }) => body);
  for (const member of before)
    expect(await call(routes.getMembership, { params: member })).toMatchObject(
      member,
    );
  const { form, removedFields } = await call(routes.getCommunity, { params });
  expect([form.questions.length, removedFields!.length]).toEqual([2, 1]);
  const [answer] = before.find(({ name }) => name === "Budi").answers;
  expect(
    await list({ field: answer.questionId, value: answer.value, q: "vr 2" }),
  ).toMatchObject([{ name: "Budi" }]);

  // `7` and `007` were two members' numbers, and stay so.
  const edit = (who: string, body: object) =>
    codeOf(
      call(routes.editMembership, {
        params: { id: facts.membershipIds[who] },
        body,
      }),
    );
  expect(await edit("padded", { name: "Indah S", memberNo: "007" })).toBe("ok");
  expect(await edit("unpadded", { memberNo: "007" })).toBe("memberNoTaken");
  const { ids } = await call(routes.selectMembers, {
    params,
    body: { numbers: "007, 7" },
  });
  expect(ids).toEqual([
    facts.membershipIds.padded,
    facts.membershipIds.unpadded,
  ]);

  const automatic = await server.context.db
    .selectFrom("memberships")
    .select(["id", "automaticDate"])
    .where("communityId", "=", params.id)
    .where("automaticNumber", "=", 1)
    .execute();
  expect(automatic).toEqual([
    { id: facts.membershipIds.admin, automaticDate: 1 },
  ]);
});
