import { formatDate } from "../time/format.js";
import { describeFields } from "./fieldTexts.js";

const TEXTS = {
  en: {
    title: "Your edit was not kept",
    unnamed: { settings: "Settings", breaks: "Break", other: "A record" },
    edited: (who) => `${who} changed it later, so your edit was not kept`,
    editedElsewhere: "A later edit on another device replaced yours",
    deleted: (who, what) => `${who} deleted ${what ?? "it"}, so your edit was not kept`,
    deletedElsewhere: "It was deleted on another device, so your edit was not kept",
  },
  ko: {
    title: "수정이 반영되지 않았어요",
    unnamed: { settings: "설정", breaks: "쉬는 기간", other: "기록" },
    edited: (who) => `${who} 님이 나중에 고쳐서 내가 바꾼 내용은 반영되지 않았어요`,
    editedElsewhere: "다른 기기에서 나중에 고쳐서 내가 바꾼 내용은 반영되지 않았어요",
    deleted: (who, what) =>
      `${who} 님이 ${what ? `${what} 기록을 ` : ""}삭제해서 내가 바꾼 내용은 반영되지 않았어요`,
    deletedElsewhere: "다른 기기에서 삭제해서 내가 바꾼 내용은 반영되지 않았어요",
  },
};

function lostEdit({ collection, name, day, by, deleted, owner, lost = {}, names = {} }, language) {
  const texts = TEXTS[language];
  const record = name ?? texts.unnamed[collection] ?? texts.unnamed.other;
  const subject = day ? `${record} · ${formatDate(day, language)}` : record;
  const cause = deleted ? "deleted" : "edited";
  const why = by ? texts[cause](by, owner) : texts[`${cause}Elsewhere`];
  const what = describeFields(lost, names, language);
  return { title: texts.title, body: `${subject}: ${why}${what && ` (${what})`}` };
}

export default { lostEdit };
