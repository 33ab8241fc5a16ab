import { getCommunity } from "@/core/communities/routes";
import { asOfToday } from "@/src/services/communities/mine";
import { useServerQuery } from "../useServerQuery";
import { useMyCommunities } from "./useMyCommunities";

/** One community with this person's membership. A joined one shows at once, and offline. */
export function useCommunity(id: string) {
  const { data, dataUpdatedAt, error, refetch } = useServerQuery(getCommunity, {
    params: { id },
  });
  const mine = useMyCommunities();
  const kept = mine.items?.find((community) => community.id === id);
  const keptAt = mine.query.dataUpdatedAt;
  return kept && keptAt > dataUpdatedAt
    ? { data: kept, dataUpdatedAt: keptAt, error, refetch }
    : { data: data && asOfToday(data), dataUpdatedAt, error, refetch };
}
