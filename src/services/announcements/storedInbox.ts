import { withoutExpired } from "@/core/announcements/inbox";
import type { Inbox } from "@/core/announcements/schemas";
import { storedInbox } from "@/src/database/queries/posts";
import { serverNow } from "../clock";
import { localKey, queryClient } from "../queryClient";

// The tab bar imports this file, so it stays clear of routes and schemas.

export const INBOX_KEY = localKey(["inbox"]);

const inForce = (inbox: Inbox | null) =>
  inbox && withoutExpired(inbox, serverNow());

/** Null until this device has fetched one. */
export const readInbox = async (): Promise<Inbox | null> =>
  inForce(await storedInbox.read());

export async function changeInbox(
  change: (inbox: Inbox | null) => Inbox | null,
): Promise<void> {
  const { after } = await storedInbox.change(change);
  await queryClient.cancelQueries({ queryKey: INBOX_KEY });
  queryClient.setQueryData(INBOX_KEY, inForce(after));
}

type Entry = Inbox["communities"][number];

/** Shows the effect of this device's own action without waiting for the server's count. */
export const changeInboxEntry = (
  communityId: string,
  change: (entry: Entry) => Partial<Entry>,
): Promise<void> =>
  changeInbox(
    (inbox) =>
      inbox && {
        ...inbox,
        communities: inbox.communities.map((entry) =>
          entry.communityId === communityId
            ? { ...entry, ...change(entry) }
            : entry,
        ),
      },
  );
