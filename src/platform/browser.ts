import {
  getCustomTabsSupportingBrowsersAsync,
  openBrowserAsync,
} from "expo-web-browser";
import { Platform } from "react-native";

/** Shows a page in a browser, also one whose link this app has claimed. */
export async function openInBrowser(url: string): Promise<void> {
  // Unless a browser is named, Android hands such a link straight back to the app.
  const browsers =
    Platform.OS === "android"
      ? await getCustomTabsSupportingBrowsersAsync()
      : undefined;
  await openBrowserAsync(url, {
    browserPackage:
      browsers?.preferredBrowserPackage ?? browsers?.browserPackages[0],
  });
}
