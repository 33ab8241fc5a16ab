import { MEGABYTE } from "@/core/media/limits";
import { Problem } from "@/core/problems";

export const BYTES_PER_ACCOUNT = 20 * MEGABYTE;

/** The smaller a request, the fuller the budget may get. So large files never crowd out a photo, nor photos a sign-in. */
function ceilingFor(bytes: number): number {
  if (bytes > MEGABYTE) return 24 * MEGABYTE;
  return (bytes > MEGABYTE / 16 ? 48 : 56) * MEGABYTE;
}

/** Counts the bytes that wait in memory, for each account and in all. */
export function createMemoryBudget() {
  const held = new Map<string, number>();
  let total = 0;
  const heldBy = (account: string) => held.get(account) ?? 0;

  function add(account: string, bytes: number): void {
    total += bytes;
    const own = heldBy(account) + bytes;
    if (own > 0) held.set(account, own);
    else held.delete(account);
  }

  return {
    heldBy,
    /** Refuses if there is no room. `size` is the whole request's, where `bytes` is one part of it. */
    hold(account: string, bytes: number, size = bytes): () => void {
      if (heldBy(account) + bytes > BYTES_PER_ACCOUNT)
        throw new Problem("rateLimited");
      if (total + bytes > ceilingFor(size)) throw new Problem("serverBusy");
      add(account, bytes);
      return () => add(account, -bytes);
    },
  };
}
