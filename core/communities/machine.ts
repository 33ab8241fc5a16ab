import { isAdmitted, type MembershipState, type Status } from "./status";

export const ADMIN_ACTIONS = [
  "approve",
  "reject",
  "renew",
  "suspend",
  "restore",
  "remove",
  "ban",
  "unban",
  "promote",
  "demote",
] as const;
export const OWN_ACTIONS = ["withdraw", "leave", "request-renewal"] as const;
export const ACTIONS = [...ADMIN_ACTIONS, ...OWN_ACTIONS] as const;

export type AdminAction = (typeof ADMIN_ACTIONS)[number];
export type Action = (typeof ACTIONS)[number];

export const RENEWALS = ["requested", "declined"] as const;
export type Renewal = (typeof RENEWALS)[number];

/** What the machine needs to know of a membership. */
export interface State extends MembershipState {
  /** Null for an imported entry that nobody has claimed. */
  userId: string | null;
  memberNo: string | null;
  renewal: Renewal | null;
}

type Test = (state: State) => boolean;

interface Transition {
  allowed: Test;
  /** The aim is met already, so asking again is no error and changes nothing. */
  done: Test;
}

const is =
  (...statuses: Status[]): Test =>
  ({ status }) =>
    statuses.includes(status);

/** In the admins' queue: an application, or a request to renew. */
export const isWaiting: Test = (state) =>
  state.status === "pending" || state.renewal === "requested";

const TRANSITIONS: Record<Action, Transition> = {
  approve: {
    allowed: isWaiting,
    done: (state) => isAdmitted(state) && state.renewal === null,
  },
  reject: {
    allowed: isWaiting,
    done: (state) =>
      state.status === "rejected" || state.renewal === "declined",
  },
  renew: {
    allowed: (state) => isAdmitted(state) && state.validUntil !== null,
    done: isAdmitted,
  },
  suspend: { allowed: isAdmitted, done: is("suspended") },
  restore: { allowed: is("suspended"), done: isAdmitted },
  remove: {
    allowed: is("active", "expired", "suspended"),
    done: is("removed"),
  },
  ban: { allowed: ({ status }) => status !== "banned", done: is("banned") },
  unban: { allowed: is("banned"), done: is("removed", "withdrawn") },
  promote: {
    allowed: ({ status, role, userId }) =>
      status === "active" && role === "member" && userId !== null,
    done: ({ role }) => role === "admin",
  },
  demote: {
    allowed: ({ role }) => role === "admin",
    done: ({ role }) => role === "member",
  },
  withdraw: { allowed: isWaiting, done: is("withdrawn") },
  leave: { allowed: is("active", "expired", "suspended"), done: is("left") },
  "request-renewal": {
    allowed: (state) =>
      isAdmitted(state) && state.validUntil !== null && !isWaiting(state),
    done: ({ renewal }) => renewal === "requested",
  },
};

export const isAdminAction = (action: Action): action is AdminAction =>
  ADMIN_ACTIONS.some((each) => each === action);

/** Those that go against a person, who is shown the admin's reason. */
export const takesReason = (action: string): boolean =>
  ["reject", "suspend", "remove", "ban"].includes(action);

export type Verdict = "allowed" | "done" | "refused";

/** The status of `state` is the effective one. */
export function judge(action: Action, state: State): Verdict {
  const { allowed, done } = TRANSITIONS[action];
  return allowed(state) ? "allowed" : done(state) ? "done" : "refused";
}

export const can = (action: Action, state: State): boolean =>
  judge(action, state) === "allowed";

type Change = Partial<Pick<State, "role" | "renewal">> & {
  status?: Exclude<Status, "expired">;
};

// Whoever stops being a member stops being an admin, and does not come back as one.
const exit = (status: Change["status"]): Change => ({
  status,
  role: "member",
  renewal: null,
});

/** Where an allowed action leads. Numbers and dates are the caller's to set. */
export function advance(
  action: Action,
  { status, userId, memberNo }: State,
): Change {
  const applying = status === "pending";
  switch (action) {
    case "approve":
    case "renew":
    case "restore":
      return { status: "active", renewal: null };
    case "reject":
      return applying ? exit("rejected") : { renewal: "declined" };
    case "withdraw":
      return applying ? exit("withdrawn") : { renewal: null };
    case "request-renewal":
      return { renewal: "requested" };
    case "suspend":
      return exit("suspended");
    case "remove":
      return exit("removed");
    case "unban":
      // Someone who only ever applied was never removed.
      return exit(userId && !memberNo ? "withdrawn" : "removed");
    case "ban":
      return exit("banned");
    case "leave":
      return exit("left");
    case "promote":
      return { role: "admin" };
    case "demote":
      return { role: "member" };
  }
}

/** Whether a person with this entry, or with none, may ask to join. */
export const canApply = (
  membership: Pick<State, "status"> | null | undefined,
) =>
  !membership ||
  ["rejected", "withdrawn", "left", "removed"].includes(membership.status);
