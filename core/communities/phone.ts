import { parsePhoneNumberFromString } from "libphonenumber-js/min";

/**
 * A phone number in international form, or null if the text is not one. Numbers without a
 * country code are Indonesian. The library is large, so screens leave this to the server.
 */
export function normalisePhone(typed: string): string | null {
  // A number copied from a chat or an address book comes wrapped in invisible direction marks.
  const visible = typed.replace(/\p{Cf}/gu, "").trim();
  const phone = parsePhoneNumberFromString(visible, {
    defaultCountry: "ID",
    extract: false,
  });
  return phone?.isValid() ? phone.number : null;
}
