// Takes children's names, schools and classes out of free text. In doubt it masks too much.
import { resolvedEvents } from "../planner/series.js";
import { nameForms } from "./nameForms.js";
import { classPattern, schoolForms } from "./schoolForms.js";

const LABELS = {
  en: { child: "Child", school: "School", kindergarten: "Kindergarten", daycare: "Daycare" },
  ko: { child: "아이", school: "학교", kindergarten: "유치원", daycare: "어린이집" },
};

// Text pasted from a chat or a web page may have these inside a name.
const INVISIBLE = /[\u00ad\u200b\u2060\ufeff]/g;

export const maskedChildName = (position, language) => `${LABELS[language].child} ${position + 1}`;
export const maskedSchoolName = (language) => LABELS[language].school;

/**
 * Gives `mask(text)`. Children are numbered in the order given. The family's `events` and
 * `academies` tell it of kindergartens and classes that no child's record names.
 */
export function createMask(children, language, { events = [], academies = [] } = {}) {
  const stored = { children, events: resolvedEvents(events), academies };
  const forms = [
    ...children.flatMap(({ name }, position) => {
      const label = maskedChildName(position, language);
      return nameForms(name.normalize("NFKC")).map((form) => ({ ...form, label }));
    }),
    ...schoolForms(stored).map((form) => ({ ...form, label: LABELS[language][form.type] })),
  ].sort((a, b) => b.length - a.length);
  // One pass, longest form first, so that 김민준서 is not taken for 민준 and no label is masked again.
  const anyForm = new RegExp(forms.map(({ pattern }) => `(${pattern})`).join("|"), "gi");
  const labelFor = (_, ...groups) => forms[groups.findIndex((group) => group !== undefined)].label;
  const anyClass = classPattern(stored);
  return (text) =>
    text
      .normalize("NFKC")
      .replace(INVISIBLE, "")
      .replace(anyClass, " ")
      .replace(anyForm, labelFor)
      .replace(/\(\s*\)|\[\s*\]|\s+(?=[),\]])|(?<=[([])\s+/g, "")
      .replace(/\s+/g, " ")
      .trim();
}
