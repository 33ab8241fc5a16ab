import { listMyCommunities } from "@/core/communities/routes";
import { asOfToday } from "@/src/services/communities/mine";
import { useServerQuery } from "../useServerQuery";

/** Those joined or applied to, offline too. Hand both results to a `List`. */
export function useMyCommunities() {
  const query = useServerQuery(listMyCommunities, undefined, { offline: true });
  return { query, items: query.data?.items.map(asOfToday) };
}
