// A phone has all the app's code from the start.

export const isScreenLoaded = (_screen: string): boolean => true;

export async function loadScreen(_screen: string): Promise<void> {}

export async function loadSecondDownload(): Promise<void> {}

export async function loadOtherScreens(): Promise<void> {}
