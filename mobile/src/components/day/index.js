export { default as ChildChips } from "./ChildChips";
export { default as ItemRow } from "./ItemRow";
export * from "./itemText";
export { default as ProblemBanner } from "./ProblemBanner";
export * from "./problemMarks";
