import { queryOptions } from "@tanstack/react-query";
import { checkCard, issueCards } from "@/core/cards/routes";
import type { Card, SavedCards } from "@/core/cards/schemas";
import { useSavedCardsStore } from "@/store/savedCards";
import { noteServerTime } from "../clock";
import { forgetMedia, keepOffline } from "../media/files";
import type { Session } from "../session/session";
import { deviceKey, forgetDeviceKey, makeCode } from "./deviceKey";
import { verificationQuery } from "./verificationData";

const picturesOf = (saved: SavedCards | null) =>
  (saved?.cards ?? []).flatMap((card) => [
    card.photoUrl,
    card.community.logoUrl,
  ]);

/** Replaces the saved cards, and drops whatever only the old ones needed. */
async function saveCards(session: Session, saved: SavedCards) {
  const before = useSavedCardsStore.getState().wallet;
  useSavedCardsStore.setState({ userId: session.userId, wallet: saved });
  const pictures = picturesOf(saved);
  const fetching = pictures.map((url) => keepOffline(session, url));
  for (const url of picturesOf(before)) {
    if (!pictures.includes(url)) await forgetMedia(session, url);
  }
  const checked = Object.keys({ ...before?.checkable, ...saved.checkable });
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
  const saved = await session.api(issueCards, {
    body: { deviceKey: publicKey },
  });
  // A newer request has overtaken this answer.
  if (signal.aborted) return saved;
  noteServerTime(saved.updatedAt);
  await saveCards(session, saved);
  return saved;
}

/** Every reader shares this query. The cards themselves are read from their store. */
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
  const saved = useSavedCardsStore.getState().wallet;
  if (kind !== "revoked" || !saved) return false;
  await saveCards(session, {
    ...saved,
    cards: saved.cards.filter((each) => each.credential !== card.credential),
    withheld: { ...saved.withheld, [card.community.id]: "revoked" },
  });
  return true;
}

/** Removes the cards and their key. */
export async function clearCards(): Promise<void> {
  useSavedCardsStore.setState({ userId: null, wallet: null });
  await forgetDeviceKey();
}
