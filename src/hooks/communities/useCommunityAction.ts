import { CLUB_PATHS } from "@/src/services/communities/paths";
import { useAction } from "../useAction";

/** `useAction`, after which the community screens catch up, whether it worked or was refused. */
export const useCommunityAction: typeof useAction = (perform, options) =>
  useAction(perform, { ...options, invalidates: CLUB_PATHS });
