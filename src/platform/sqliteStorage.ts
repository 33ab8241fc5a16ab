export const STORAGE_PRAGMAS =
  "pragma journal_mode = wal; pragma synchronous = full";

/** A phone runs one copy of the app, so its files are always its own. */
export async function claimStorage(
  _letGo: () => Promise<void>,
): Promise<void> {}
