import { queryOptions } from "@tanstack/react-query";
import { getVerificationData } from "@/core/cards/routes";
import type { SyncedVerificationData, SavedCards } from "@/core/cards/schemas";
import { putCache, readCache, removeCacheByPrefix } from "@/src/database/cache";
import { transaction } from "@/src/database/client";
import { useSavedCardsStore } from "@/store/savedCards";
import { api } from "../api/client";
import { localKey, queryClient } from "../queryClient";

const keyOf = (communityId: string) => `cardTrust:${communityId}`;
// Kept apart, so that a routine refresh need not read a long list to learn that it is current.
const versionKeyOf = (communityId: string) => `${keyOf(communityId)}:version`;

export const forgetVerificationData = (communityId: string): Promise<void> =>
  removeCacheByPrefix(keyOf(communityId));

/** Downloads a community's keys and revocations, unless the device has that version. */
export async function syncVerificationData(
  id: string,
  version: string,
  signal: AbortSignal,
): Promise<void> {
  if ((await readCache(versionKeyOf(id))) === version) return;
  const trust = await api(getVerificationData, { params: { id } });
  if (signal.aborted) return;
  await transaction(async (tx) => {
    await putCache(tx, keyOf(id), JSON.stringify(trust));
    await putCache(tx, versionKeyOf(id), trust.version);
  });
  await queryClient.invalidateQueries(verificationQuery(id));
}

/** Null on a phone that has never synced this community. */
export const verificationQuery = (id: string) =>
  queryOptions({
    queryKey: localKey([keyOf(id)]),
    queryFn: async (): Promise<SyncedVerificationData | null> =>
      JSON.parse((await readCache(keyOf(id))) ?? "null"),
    structuralSharing: false,
  });

/** The lists are as fresh as the last contact that found them unchanged. */
export function freshened(
  id: string,
  trust: SyncedVerificationData | null | undefined,
  wallet: SavedCards | null,
): SyncedVerificationData | null {
  if (!trust) return null;
  return wallet?.checkable[id] === trust.version &&
    wallet.updatedAt > trust.asOf
    ? { ...trust, asOf: wallet.updatedAt }
    : trust;
}

/** What `trustQuery` has loaded. */
export const currentVerificationData = (
  id: string,
): SyncedVerificationData | null =>
  freshened(
    id,
    queryClient.getQueryData(verificationQuery(id).queryKey),
    useSavedCardsStore.getState().wallet,
  );
