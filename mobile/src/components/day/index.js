export { default as ChildChips } from "./ChildChips";
export * from "./dayNames";
export { default as DayNotes } from "./DayNotes";
export { default as ItemRow } from "./ItemRow";
export * from "./itemText";
export { default as ProblemBanner } from "./ProblemBanner";
export * from "./problemMarks";
