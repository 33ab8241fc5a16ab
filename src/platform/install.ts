/** The phone app is installed already, so this is never offered. */
export async function promptToInstall(): Promise<void> {}
