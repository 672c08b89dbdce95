// What the month and week views both show of a day.
import { formatDate, takesTime } from "@family-planner/core";
import { Platform } from "react-native";
import { overlapTone } from "@/components/day";

const SELECTED_STATE = Platform.OS === "web" ? "aria-pressed" : "aria-selected";

/** Each shown child's items that take time, and the worst overlap tone among them. */
export function dayMarks(day, shown) {
  const lanes = shown.map((child) => ({
    child,
    items: day.items.filter((item) => item.childId === child.id && takesTime(item)),
  }));
  const tones = lanes.flatMap(({ items }) => items.map((item) => overlapTone(day, item)));
  return { lanes, tone: ["danger", "warning"].find((tone) => tones.includes(tone)) };
}

/** A screen reader hears what the colours say. */
export function dayButtonProps({ date, selected, marks, t, language }) {
  const names = marks.lanes.filter(({ items }) => items.length).map(({ child }) => child.name);
  const warning = marks.tone === "danger" ? "overlaps" : "checkDismissal";
  const warnings = marks.tone ? [t(`common.item.${warning}`)] : [];
  return {
    label: [formatDate(date, language, "long"), ...names, ...warnings].join(", "),
    [SELECTED_STATE]: selected,
  };
}
