import { queryOptions } from "@tanstack/react-query";
import { checkCard, issueCards } from "@/core/cards/routes";
import type { Card, SavedCards } from "@/core/cards/schemas";
import { useSession } from "@/store/session";
import { useSavedCardsStore } from "@/store/savedCards";
import { api } from "../api/client";
import { noteServerTime } from "../clock";
import { forgetMedia, keepOffline } from "../media/files";
import { queryClient } from "../queryClient";
import { whenQuiet } from "../quiet";
import { deviceKey, forgetDeviceKey, makeCode } from "./deviceKey";
import {
  forgetVerificationData,
  syncVerificationData,
} from "./verificationData";

const picturesOf = (wallet: SavedCards | null) =>
  (wallet?.cards ?? []).flatMap((card) => [
    card.photoUrl,
    card.community.logoUrl,
  ]);

/** Replaces the kept wallet, and drops whatever only the old one needed. */
async function saveCards(userId: string | null, wallet: SavedCards) {
  const before = useSavedCardsStore.getState().wallet;
  useSavedCardsStore.setState({ userId, wallet });
  const pictures = picturesOf(wallet);
  const fetching = pictures.map((url) => keepOffline(url));
  for (const url of picturesOf(before)) {
    if (!pictures.includes(url)) await forgetMedia(url);
  }
  for (const id of Object.keys(before?.checkable ?? {})) {
    if (!(id in wallet.checkable)) await forgetVerificationData(id);
  }
  await Promise.all(fetching);
}

async function refreshSavedCards(signal: AbortSignal): Promise<SavedCards> {
  // A card on screen gets its code first.
  await whenQuiet();
  const userId = useSession.getState().user?.id ?? null;
  const kept = useSavedCardsStore.getState();
  if (kept.wallet && kept.userId !== userId) await clearCards();

  const { publicKey } = await deviceKey();
  const wallet = await api(issueCards, { body: { deviceKey: publicKey } });
  // A newer request, or a sign-out, has overtaken this answer.
  if (signal.aborted) return wallet;
  noteServerTime(wallet.updatedAt);
  await Promise.all([
    saveCards(userId, wallet),
    ...Object.entries(wallet.checkable).map(([id, version]) =>
      syncVerificationData(id, version, signal),
    ),
  ]);
  return wallet;
}

/** Every reader shares this query. The cards themselves are read from the kept wallet. */
export const savedCardsQuery = queryOptions({
  // Spelled out, since naming the route would load its schemas before the card shows.
  queryKey: ["/cards"],
  queryFn: ({ signal }) => refreshSavedCards(signal),
});

/** Asks again even if a request is under way, since its answer may predate the change. */
export async function refetchSavedCards(): Promise<void> {
  await queryClient.cancelQueries(savedCardsQuery);
  await queryClient.invalidateQueries(savedCardsQuery);
}

/** Without a session, the public check is the only way to learn that a card was revoked. */
export async function dropIfRevoked(card: Card): Promise<boolean> {
  const code = await makeCode(card);
  const { kind } = await api(checkCard, { body: { code } });
  const { userId, wallet } = useSavedCardsStore.getState();
  if (kind !== "revoked" || !wallet) return false;
  await saveCards(userId, {
    ...wallet,
    cards: wallet.cards.filter((each) => each.credential !== card.credential),
    withheld: { ...wallet.withheld, [card.community.id]: "revoked" },
  });
  return true;
}

/** Removes the cards and their key. What a scanner keeps goes with the person's database. */
export async function clearCards(): Promise<void> {
  useSavedCardsStore.setState({ userId: null, wallet: null });
  await forgetDeviceKey();
}
