import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { asOf, myCommunitiesQuery } from "@/src/services/communities/mine";
import { useCurrentSession } from "@/store/currentSession";
import { useTodayIn } from "./useTodayIn";

/** Those joined or applied to, offline too. Hand both results to a `List`. */
export function useMyCommunities() {
  const query = useQuery({
    ...myCommunitiesQuery(useCurrentSession()),
    subscribed: useIsFocused(),
  });
  const todayIn = useTodayIn();
  const items = query.data?.items.map((each) => asOf(each, todayIn(each)));
  return { query, items };
}
