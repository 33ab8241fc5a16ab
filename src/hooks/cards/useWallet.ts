import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { Wallet } from "@/core/cards/schemas";
import { walletQuery } from "@/src/services/cards/wallet";
import { useDevice } from "@/src/services/device";
import { statusOf, useSession } from "@/store/session";
import { useKeptWallet } from "@/store/wallet";

/** The wallet on this device, if it is this person's and has not been revoked. */
export function useWallet(): Wallet | null {
  const { userId, wallet } = useKeptWallet();
  const mayShow = useSession(
    ({ user, revoked }) => user?.id === userId && !revoked,
  );
  return mayShow ? wallet : null;
}

/** Asks the server for changes when the screen comes into view. */
export function useWalletRefresh(refetchInterval?: number) {
  // The card shows before the database is open, but a refresh stores the scanner's lists there.
  const { openFor } = useDevice();
  const enabled = useSession(statusOf) === "active" && openFor !== undefined;
  return useQuery({
    ...walletQuery,
    enabled,
    refetchInterval,
    subscribed: useIsFocused(),
  });
}
