export const STORAGE_PRAGMAS =
  "pragma journal_mode = wal; pragma synchronous = full";

/** A phone runs one copy of the app, so its files are always its own. */
export const withStorage = <Opened>(
  open: () => Promise<Opened>,
  _letGo: () => Promise<void>,
): Promise<Opened> => open();

export const mayHaveDatabases = async (): Promise<boolean> => true;

export const isStorageFree = async (): Promise<boolean> => true;

/** A phone always needs its records, for reminders and an unfinished trip. */
export const isNeededAtLaunch = (): boolean => true;
