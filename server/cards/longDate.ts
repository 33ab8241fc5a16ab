import type { Language } from "@/core/problems";

/** A calendar date as the check page and a printed card show it. */
export const longDate = (date: string, language: Language): string =>
  new Date(date).toLocaleDateString(language === "en" ? "en-GB" : language, {
    dateStyle: "medium",
    timeZone: "UTC",
  });
