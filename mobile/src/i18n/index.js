import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { useSyncExternalStore } from "react";
import * as STRINGS from "./strings";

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

function textIn(language) {
  const translate = i18n.getFixedT(language);
  // Most texts have nothing to fill in, and looking one up is many times quicker than translating.
  const t = (key, values) =>
    (!values && i18n.getResource(language, "translation", key)) || translate(key, values);
  return { t, language };
}

const TEXTS = { en: textIn("en"), ko: textIn("ko") };

const currentText = () => TEXTS[i18n.language];

function subscribe(onChange) {
  i18n.on("languageChanged", onChange);
  return () => i18n.off("languageChanged", onChange);
}

/** `{ t, language }`. Most components call it, so it is far lighter than react-i18next's hook. */
export const useText = () => useSyncExternalStore(subscribe, currentText);
