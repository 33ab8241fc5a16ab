import { z } from "zod";

/**
 * A long list of members is synced in up to 256 parts, by the first two digits of the membership's
 * id. A part's version is a hash of its content, so a device that sends its versions gets only the
 * parts that changed, also after a deletion or a restore.
 */
export const PART_LENGTH = 2;

export const ALL_PARTS = Array.from({ length: 16 ** PART_LENGTH }, (_, index) =>
  index.toString(16).padStart(PART_LENGTH, "0"),
);

export interface Part<Item> {
  version: string;
  items: Item[];
}
export type Parts<Item> = Record<string, Part<Item>>;

export const knownParts = z.object({
  /** The version of each part that the caller has. */
  versions: z
    .record(z.string().regex(/^[0-9a-f]{2}$/), z.string().max(32))
    .default({}),
});

export interface ChangedParts<Item> {
  /** A part that has become empty comes with no items. */
  parts: Parts<Item>;
  /** Ask again for the rest. */
  more: boolean;
}

export const changedParts = <Item extends z.ZodType>(item: Item) =>
  z.object({
    parts: z.record(
      z.string(),
      z.object({ version: z.string(), items: z.array(item) }),
    ),
    more: z.boolean(),
  });

const versionsOf = <Item>(parts: Parts<Item>): Record<string, string> =>
  Object.fromEntries(
    Object.entries(parts).map(([name, part]) => [name, part.version]),
  );

export const itemsOf = <Item>(parts: Parts<Item>): Item[] =>
  Object.values(parts).flatMap((part) => part.items);

/** Asks until nothing is left. `parts` is the same object as before if nothing changed. */
export async function syncParts<Item, Answer extends ChangedParts<Item>>(
  known: Parts<Item>,
  ask: (body: { versions: Record<string, string> }) => Promise<Answer>,
  onProgress?: (parts: Parts<Item>) => void,
): Promise<Omit<Answer, "more" | "parts"> & { parts: Parts<Item> }> {
  let parts = known;
  for (;;) {
    const answer = await ask({ versions: versionsOf(parts) });
    if (Object.keys(answer.parts).length > 0) {
      parts = Object.fromEntries(
        Object.entries({ ...parts, ...answer.parts }).filter(
          ([, part]) => part.items.length > 0,
        ),
      );
    }
    if (!answer.more) return { ...answer, parts };
    onProgress?.(parts);
  }
}
