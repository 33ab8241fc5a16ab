import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { Wallet } from "@/core/cards/schemas";
import { walletQuery } from "@/src/services/cards/wallet";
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
  const enabled = useSession(statusOf) === "active";
  return useQuery({
    ...walletQuery,
    enabled,
    refetchInterval,
    subscribed: useIsFocused(),
  });
}
