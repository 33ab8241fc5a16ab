import { By, Key, until } from "selenium-webdriver";
import { clubWithMember } from "./steps/links";
import { hasFirefox, openFirefox } from "./support/firefox";
import { slowLink } from "./support/slowLink";
import { expect, test } from "./support/test";

test.skip(
  !hasFirefox && !process.env.CI,
  "needs firefox and geckodriver on PATH",
);

for (const privateWindow of [false, true])
  test(`Firefox goes from an invite link to a card in a ${privateWindow ? "private" : "normal"} window`, async ({
    server,
  }) => {
    const { member, invite, memberNo } = await clubWithMember(server);
    const link = await slowLink(server.port);
    const firefox = openFirefox({ privateWindow });
    const find = (xpath: string) =>
      firefox.wait(until.elementLocated(By.xpath(xpath)), 40_000);
    const labelled = (label: string) => find(`//*[@aria-label="${label}"]`);
    const qr = () => find('//*[@role="img"][contains(@aria-label, "QR")]');
    try {
      await firefox.get(link.url + invite);
      const code = server.nextCode(member.email);
      const email = await labelled("E-mail");
      expect(await find("//h1").getText()).toBe("Vario Riders");
      await email.sendKeys(member.email, Key.ENTER);
      await labelled("Code").sendKeys(await code);
      await labelled("Card").click();
      expect(await qr().isDisplayed()).toBe(true);
      expect(await find("//body").getText()).toContain(memberNo);

      if (privateWindow) {
        await find('//*[starts-with(text(), "A private window forgets")]');
        return;
      }
      await find('//*[text()="Saved for offline use"]');
      link.drop();
      const before = await qr();
      // WebDriver's own refresh goes past the service worker.
      await firefox.executeScript("location.reload()");
      await firefox.wait(until.stalenessOf(before));
      expect(await qr().isDisplayed()).toBe(true);
    } finally {
      await firefox.quit();
      await link.close();
    }
  });
