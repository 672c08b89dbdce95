// What the month and week views both show of a day.
import { formatDate, holidayName, takesTime } from "@family-planner/core";
import { Platform } from "react-native";
import { breaksFor, problemBadges, problemsOf, toneOf } from "@/components/day";
import { problemsAhead } from "@/hooks/useProblems";

const SELECTED_STATE = Platform.OS === "web" ? "aria-pressed" : "aria-selected";

/** Each shown child's items that take time, their breaks and problems, and the tone of the worst. */
export function dayMarks(planner, date, { shown, now }) {
  const day = planner.day(date);
  const lanes = shown.map((child) => ({
    child,
    items: day.items.filter((item) => item.childId === child.id && takesTime(item)),
  }));
  const ahead = problemsAhead(planner, date, now);
  const problems = lanes.flatMap(({ items }) =>
    items.flatMap((item) => problemsOf(item, ahead, day)),
  );
  return { day, lanes, breaks: breaksFor(day, shown), problems, tone: toneOf(problems) };
}

/** The holiday's name, else a break's, else null. */
export function dayName({ date, marks: { breaks }, t, language }) {
  const title = breaks.find((pause) => pause.title)?.title ?? t("calendar.break");
  return holidayName(date, language) ?? (breaks.length ? title : null);
}

/** A screen reader hears what the colours say. */
export function dayButtonProps({ date, selected, marks, t, language }) {
  const names = marks.lanes.filter(({ items }) => items.length).map(({ child }) => child.name);
  const warnings = problemBadges(marks.problems, t).map(({ title }) => title);
  const name = dayName({ date, marks, t, language });
  return {
    label: [formatDate(date, language, "long"), name, ...names, ...warnings]
      .filter(Boolean)
      .join(", "),
    [SELECTED_STATE]: selected,
  };
}
