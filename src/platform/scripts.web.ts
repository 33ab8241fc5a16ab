/** Naming a screen here puts it in the first download, without running it. */
const firstDownload = require.context(
  "../../app",
  false,
  /^\.\/(_layout|sign-in)\.tsx$/,
);
const screens = require.context("../../app", true, /\.tsx$/, "lazy");
const loaded = new Set(firstDownload.keys());

/** A group such as `(tabs)` stands for all the files in its folder. */
const filesOf = (screen: string) =>
  screens
    .keys()
    .filter(
      (file) => file === `./${screen}.tsx` || file.startsWith(`./${screen}/`),
    );

async function loadFile(file: string) {
  await screens(file);
  loaded.add(file);
}

export const isScreenLoaded = (screen: string): boolean =>
  filesOf(screen).every((file) => loaded.has(file));

export async function loadScreen(screen: string): Promise<void> {
  await Promise.all(filesOf(screen).map(loadFile));
}

export async function loadSecondDownload(): Promise<void> {
  await import("./secondDownload.web");
}

/** One at a time, so that a tap never waits for more than one. */
export async function loadOtherScreens(): Promise<void> {
  for (const file of screens.keys()) await loadFile(file);
}

export const loadAllScreensAtOnce = () =>
  Promise.allSettled(screens.keys().map(loadFile));

/** The service worker's page has these from the start, so they are spared a loading state. */
export function loadLaunchScreens(): void {
  if (!navigator.serviceWorker?.controller) return;
  for (const folder of ["(tabs)", "card"]) loadScreen(folder).catch(() => {});
}
