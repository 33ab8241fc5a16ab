/** Whose data something is. It is cleared when that membership, or the admin's role in it, ends. */
export interface Scope {
  communityId?: string;
  adminOnly?: boolean;
}

type Kind = "query" | "large" | "unsent";

const NO_COMMUNITY = "own";

/** The key names the scope, so that a value can be cleared unread. It is also a valid file name. */
export const storageKey = (scope: Scope, kind: Kind, name: string): string =>
  [
    scope.communityId ?? NO_COMMUNITY,
    scope.adminOnly ? "admin" : "member",
    kind,
    name,
  ]
    .map((part) => part.replace(/[^\w-]+/g, "_"))
    .join(".");

export function readKey(key: string): Scope & { kind: Kind } {
  const [community, role, kind] = key.split(".");
  return {
    communityId: community === NO_COMMUNITY ? undefined : community,
    adminOnly: role === "admin",
    kind: kind as Kind,
  };
}
