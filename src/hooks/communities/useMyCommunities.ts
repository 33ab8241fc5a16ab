import { listMyCommunities } from "@/core/communities/routes";
import { asOf } from "@/src/services/communities/mine";
import { useServerQuery } from "../useServerQuery";
import { useTodayIn } from "./useTodayIn";

/** Those joined or applied to, offline too. Hand both results to a `List`. */
export function useMyCommunities() {
  const query = useServerQuery(listMyCommunities, undefined, { offline: true });
  const todayIn = useTodayIn();
  const items = query.data?.items.map((each) => asOf(each, todayIn(each)));
  return { query, items };
}
