import { takesTime } from "../planner/dayItems.js";
import { findRecord } from "../records/records.js";
import { createMask, maskedChildName, maskedSchoolName } from "./masking.js";

/** The texts on either side of the child's name, which a title that has it does not repeat. */
function aroundName(title, name) {
  const at = title.indexOf(name);
  const after = title.slice(at + name.length);
  const hasName = at >= 0 && !/^[\da-z]/i.test(after);
  return hasName ? { before: title.slice(0, at), after } : { before: "", after: ` ${title}` };
}

/**
 * Every text of a shared image: `{ children: [{ id, name, color }], days: [{ date, rows }] }`.
 * The image draws nothing else, so a name that is masked here cannot show, and neither can a memo.
 */
export function sharedSchedule(data, planner, { childIds, dates, masked, language }) {
  const chosen = data.children.filter(({ id }) => childIds.includes(id));
  // A title can name a sibling who is not in the image.
  const siblings = data.children.filter((child) => !chosen.includes(child));
  const show = masked ? createMask([...chosen, ...siblings], language, data) : (text) => text;
  const children = chosen.map(({ id, name, color }, position) => ({
    id,
    name: masked ? maskedChildName(position, language) : name,
    color,
  }));

  function rowOf({ eventId, childId, kind, title, start, end, ...item }) {
    const academy = kind !== "ride" && findRecord(data.academies, item.academyId);
    const driver = findRecord(data.members, item.driverMemberId);
    const detail = driver?.displayName ?? (academy && academy.name !== title && academy.name);
    const child = findRecord(children, childId);
    const shownTitle = masked && !item.event ? maskedSchoolName(language) : show(title);
    return {
      eventId,
      child,
      kind,
      mode: item.mode,
      start,
      end,
      ...aroundName(shownTitle, child.name),
      detail: detail ? show(detail) : null,
      unconfirmed: item.status === "unknown",
      sample: Boolean(item.schoolDay?.sample),
    };
  }

  const isShown = (item) => takesTime(item) && childIds.includes(item.childId);
  const rowsOn = (date) => planner.day(date).items.filter(isShown).map(rowOf);
  return { children, days: dates.map((date) => ({ date, rows: rowsOn(date) })) };
}
