import { toClock } from "#core";
import { classesIn } from "./layouts.js";
import { closeUp } from "./phrases.js";

const NOT_A_CLASS = /^(점심|중식|쉬는|휴식|lunch|break)\s?(시간|time)?$/i;
const LAST_MINUTE = 24 * 60 - 1;

const centred = ({ text, left, top, width, height }) => ({
  text: closeUp(text),
  x: left + width / 2,
  y: top + height / 2,
  width,
  height,
});

/** The events in a photo's lines of text. The same class on several weekdays is one event. */
export function proposeEvents(lines) {
  const events = new Map();
  for (const { title, weekdays, start, end } of classesIn(lines.map(centred))) {
    if (NOT_A_CLASS.test(title)) continue;
    const key = [title.replaceAll(" ", ""), start, end].join();
    events.set(key, {
      title,
      weekdays: [...new Set([...(events.get(key)?.weekdays ?? []), ...weekdays])].sort(),
      start: toClock(start),
      end: toClock(Math.min(end, LAST_MINUTE)),
    });
  }
  return [...events.values()].sort((a, b) => a.start.localeCompare(b.start));
}
