// The phone app works offline as it is installed, and its store updates it.

export type OfflineState = "builtIn" | "saved" | "unsupported";

export const knownOfflineState = (): OfflineState | undefined => "builtIn";

export const saveAppOffline = async (): Promise<OfflineState> => "builtIn";

export async function whenNetworkIsIdle(): Promise<void> {}

export async function watchForUpdates(): Promise<void> {}

export const isPrivateWindow = async (): Promise<boolean> => false;
