// Once a day: overlaps that have come within six weeks.
import { checkProblems } from "../services/notices/problemNotices.js";
import { nextNightFor } from "./night.js";

export default {
  name: "upkeep",
  watches: [],
  nextAt: nextNightFor,
  // It is night, and these are weeks away.
  run: (draft) => checkProblems(draft, { quiet: true }),
};
