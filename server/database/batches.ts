/** Splits a list so that no statement has more parameters than the databases allow. */
export function* batches<Item>(
  items: readonly Item[],
  size = 1000,
): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
  }
}
