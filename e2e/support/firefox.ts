import { existsSync } from "node:fs";
import path from "node:path";
import firefox from "selenium-webdriver/firefox";

const onPath = (name: string) =>
  (process.env.PATH ?? "")
    .split(path.delimiter)
    .map((folder) => path.join(folder, name))
    .find(existsSync);

const driverPath = onPath("geckodriver");
// conda-forge's `firefox` is a link that geckodriver does not accept.
const browserPath = onPath("FirefoxApp/firefox") ?? onPath("firefox");

export const hasFirefox = !!driverPath && !!browserPath;

/** Playwright drives only its own build of Firefox, so the real one is driven by WebDriver. */
export function openFirefox({ privateWindow = false } = {}) {
  const options = new firefox.Options()
    .setBinary(browserPath)
    .addArguments("-headless")
    .setPreference("browser.privatebrowsing.autostart", privateWindow)
    // No background requests. The app's address needs no look-up.
    .setPreference("network.dns.disabled", true)
    .setPreference("network.proxy.type", 0)
    .setPreference("network.captive-portal-service.enabled", false)
    .setPreference("network.connectivity-service.enabled", false);
  const service = new firefox.ServiceBuilder(driverPath).build();
  return firefox.Driver.createSession(options, service);
}
