import type { ActionOptions } from "@/core/communities/actionOptions";
import {
  actOnMembers,
  BRIEFLY_LISTED,
  emptyResult,
  MAX_BULK,
  membershipAction,
  mergeMember,
  type BulkResult,
} from "@/core/communities/actionRoutes";
import type { AdminAction } from "@/core/communities/machine";
import type { Membership } from "@/core/communities/membership";
import { api } from "@/src/services/api/client";
import { useCommunityAction } from "./useCommunityAction";
import { useUndo } from "./useUndo";

export interface Intent {
  action: AdminAction;
  /** Those that are loaded; at least one. */
  members: Membership[];
  /** The whole selection, where it may be more than `members`. */
  ids?: string[];
}

export type MemberRequest = Intent & ActionOptions & { requestId: string };

function resultOf(membership: Membership, keptLonger = false): BulkResult {
  const result = emptyResult();
  if (keptLonger) result.skipped.push({ ...membership, why: "keptLonger" });
  else result.items.push(membership);
  result.counts[keptLonger ? "keptLonger" : "done"]++;
  return result;
}

/** Every part carries the same `requestId`, so a retry skips what is done and one undo covers all. */
async function send(
  first: Membership,
  request: MemberRequest,
): Promise<BulkResult> {
  const {
    action,
    members,
    ids = members.map(({ id }) => id),
    ...options
  } = request;
  if (ids.length === 1 && ids[0] === first.id) {
    const after = await api(membershipAction(action), {
      params: { id: first.id },
      body: options,
    });
    return resultOf(
      after,
      action === "renew" && after.validUntil === first.validUntil,
    );
  }
  const total = emptyResult();
  for (let start = 0; start < ids.length; start += MAX_BULK) {
    const { items, skipped, counts } = await api(actOnMembers, {
      params: { id: first.communityId },
      body: {
        ...options,
        action,
        ids: ids.slice(start, start + MAX_BULK),
        brief: ids.length > BRIEFLY_LISTED,
      },
    });
    total.items.push(...items);
    total.skipped.push(...skipped);
    for (const key of Object.keys(counts) as (keyof typeof counts)[])
      total.counts[key] += counts[key];
  }
  return total;
}

/** Sends an admin's action on one member or many, and says in a toast how it went. */
export function useMemberRequest() {
  const undo = useUndo();
  return async (request: MemberRequest): Promise<void> => {
    const { action, requestId, members } = request;
    const [first] = members;
    if (!first) return;
    undo.offer(action, await send(first, request), {
      communityId: first.communityId,
      requestId,
    });
  };
}

/** The same, for a button that needs no form. */
export const useMemberAction = ({ onDone }: { onDone?: () => void } = {}) =>
  useCommunityAction(useMemberRequest(), { onSuccess: () => onDone?.() });

export function useMerge({ id, communityId }: Membership) {
  const undo = useUndo();
  return useCommunityAction(
    (body: { asMembershipId: string; requestId: string }) =>
      api(mergeMember, { params: { id }, body }),
    {
      onSuccess: (merged, { requestId }) =>
        undo.offer("merge", resultOf(merged), { communityId, requestId }),
    },
  );
}
