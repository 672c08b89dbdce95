import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { useTranslation } from "react-i18next";
import account from "./strings/account";
import arrivals from "./strings/arrivals";
import common from "./strings/common";
import daily from "./strings/daily";
import event from "./strings/event";
import overlap from "./strings/overlap";
import scan from "./strings/scan";
import school from "./strings/school";
import today from "./strings/today";

export const STRINGS = { account, arrivals, common, daily, event, overlap, scan, school, today };

const inLanguage = (language) => ({
  translation: Object.fromEntries(
    Object.entries(STRINGS).map(([name, strings]) => [name, strings[language]]),
  ),
});

export const phoneLanguage = () => (getLocales()[0]?.languageCode === "ko" ? "ko" : "en");

/** For code outside components: `i18n.t(key)` and `i18n.language`. */
export const i18n = createInstance();
i18n.init({
  lng: phoneLanguage(),
  resources: { en: inLanguage("en"), ko: inLanguage("ko") },
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});

/** "ko", "en", or null to follow the phone. */
export function setLanguage(language) {
  const next = language ?? phoneLanguage();
  if (next !== i18n.language) i18n.changeLanguage(next);
}

export function useText() {
  const { t } = useTranslation(undefined, { i18n, useSuspense: false });
  return { t, language: i18n.language };
}
