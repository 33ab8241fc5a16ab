import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import type { Language } from "@/core/problems";
import { usePreferences } from "@/store/preferences";
import { common } from "./common";
import { accounts } from "./accounts";
import { sync } from "./sync";
import { media } from "./media";
import { garage } from "./garage";
import { costs } from "./costs";
import { communities } from "./communities";
import { roster } from "./roster";
import { cards } from "./cards";
import { announcements } from "./announcements";
import { trips } from "./trips";
import { stories } from "./stories";
import { approvals } from "./approvals";
import { mail } from "./mail";
import { device } from "./device";
import { attendance } from "./attendance";
import { install } from "./install";

const textsIn = (language: Language) => ({
  common: common[language],
  accounts: accounts[language],
  sync: sync[language],
  media: media[language],
  garage: garage[language],
  costs: costs[language],
  communities: communities[language],
  roster: roster[language],
  cards: cards[language],
  announcements: announcements[language],
  trips: trips[language],
  stories: stories[language],
  approvals: approvals[language],
  mail: mail[language],
  device: device[language],
  attendance: attendance[language],
  install: install[language],
});

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof textsIn> };
  }
}

function chosenLanguage(): Language {
  const { language } = usePreferences.getState();
  if (language !== "system") return language;
  // Older Android versions still call Indonesian "in".
  return ["id", "in"].includes(getLocales()[0]?.languageCode ?? "")
    ? "id"
    : "en";
}

void i18next.use(initReactI18next).init({
  lng: chosenLanguage(),
  resources: {
    en: { translation: textsIn("en") },
    id: { translation: textsIn("id") },
  },
  initAsync: false,
  // React escapes what it draws. Users' text must not be read as further placeholders.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

usePreferences.subscribe((now, before) => {
  if (now.language !== before.language)
    void i18next.changeLanguage(chosenLanguage());
});

export const currentLanguage = (): Language =>
  i18next.language === "id" ? "id" : "en";

/** For services. Components use `useTranslation`, which re-renders them on a change of language. */
export const t = i18next.t;
