import fc from "fast-check";
import { expect, test } from "vitest";
import { ACTIONS, advance, can, OWN_ACTIONS, type State } from "./machine";
import { isAdmitted } from "./status";

const applicant: State = {
  status: "pending",
  role: "member",
  validUntil: "2030-01-01",
  userId: "ana",
  memberNo: null,
  renewal: null,
};

const walk = (start: State, actions: (typeof ACTIONS)[number][]) =>
  actions.reduce(
    (state, action) =>
      can(action, state) ? { ...state, ...advance(action, state) } : state,
    start,
  );

test("only the admitted are admins or wait for a renewal", () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...ACTIONS)), (actions) => {
      const state = walk(applicant, actions);
      if (!isAdmitted(state))
        expect(state).toMatchObject({ role: "member", renewal: null });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("nothing that people do themselves admits them", () => {
  const outside = fc.constantFrom("pending", "rejected", "suspended", "banned");
  const actions = fc.array(fc.constantFrom(...OWN_ACTIONS));
  fc.assert(
    fc.property(outside, actions, (status, steps) => {
      expect(isAdmitted(walk({ ...applicant, status }, steps))).toBe(false);
    }),
    { seed: 1 },
  );
});

test("an unclaimed entry cannot become an admin", () => {
  const member: State = { ...applicant, status: "active" };
  expect(can("promote", member)).toBe(true);
  expect(can("promote", { ...member, userId: null })).toBe(false);
});
