import { queryOptions } from "@tanstack/react-query";
import { checkCard, issueCards } from "@/core/cards/routes";
import type { Card, SavedCards } from "@/core/cards/schemas";
import { useSavedCardsStore } from "@/store/savedCards";
import { noteServerTime } from "../clock";
import { forgetMedia, keepOffline } from "../media/files";
import type { Session } from "../session/session";
import { deviceKey, forgetDeviceKey, makeCode } from "./deviceKey";
import { verificationQuery } from "./verificationData";

const picturesOf = (wallet: SavedCards | null) =>
  (wallet?.cards ?? []).flatMap((card) => [
    card.photoUrl,
    card.community.logoUrl,
  ]);

/** Replaces the kept wallet, and drops whatever only the old one needed. */
async function saveCards(session: Session, wallet: SavedCards) {
  const before = useSavedCardsStore.getState().wallet;
  useSavedCardsStore.setState({ userId: session.userId, wallet });
  const pictures = picturesOf(wallet);
  const fetching = pictures.map((url) => keepOffline(session, url));
  for (const url of picturesOf(before)) {
    if (!pictures.includes(url)) await forgetMedia(session, url);
  }
  const checked = Object.keys({ ...before?.checkable, ...wallet.checkable });
  for (const id of checked)
    await session.queries.fetchQuery(verificationQuery(session, id));
  await Promise.all(fetching);
}

async function refreshSavedCards(
  session: Session,
  signal: AbortSignal,
): Promise<SavedCards> {
  const kept = useSavedCardsStore.getState();
  if (kept.wallet && kept.userId !== session.userId) await clearCards();

  const { publicKey } = await deviceKey();
  const wallet = await session.api(issueCards, {
    body: { deviceKey: publicKey },
  });
  // A newer request has overtaken this answer.
  if (signal.aborted) return wallet;
  noteServerTime(wallet.updatedAt);
  await saveCards(session, wallet);
  return wallet;
}

/** Every reader shares this query. The cards themselves are read from the kept wallet. */
export const savedCardsQuery = (session: Session) =>
  queryOptions({
    // Spelled out, since naming the route would load its schemas before the card shows.
    queryKey: ["/cards"],
    queryFn: ({ signal }) => refreshSavedCards(session, signal),
  });

/** Without a session, the public check is the only way to learn that a card was revoked. */
export async function dropIfRevoked(
  session: Session,
  card: Card,
): Promise<boolean> {
  const code = await makeCode(card);
  const { kind } = await session.api(checkCard, { body: { code } });
  const { wallet } = useSavedCardsStore.getState();
  if (kind !== "revoked" || !wallet) return false;
  await saveCards(session, {
    ...wallet,
    cards: wallet.cards.filter((each) => each.credential !== card.credential),
    withheld: { ...wallet.withheld, [card.community.id]: "revoked" },
  });
  return true;
}

/** Removes the cards and their key. */
export async function clearCards(): Promise<void> {
  useSavedCardsStore.setState({ userId: null, wallet: null });
  await forgetDeviceKey();
}
