import { getCommunity } from "@/core/communities/routes";
import { asOf } from "@/src/services/communities/mine";
import { useServerQuery } from "../useServerQuery";
import { useMyCommunities } from "./useMyCommunities";
import { useTodayIn } from "./useTodayIn";

/** One community with this person's membership. A joined one shows at once, and offline. */
export function useCommunity(id: string) {
  const { data, dataUpdatedAt, error, refetch } = useServerQuery(getCommunity, {
    params: { id },
  });
  const todayIn = useTodayIn();
  const mine = useMyCommunities();
  const kept = mine.items?.find((community) => community.id === id);
  const keptAt = mine.query.dataUpdatedAt;
  return kept && keptAt > dataUpdatedAt
    ? { data: kept, dataUpdatedAt: keptAt, error, refetch }
    : {
        data: data && asOf(data, todayIn(data)),
        dataUpdatedAt,
        error,
        refetch,
      };
}
