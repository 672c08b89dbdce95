/** Each holds white text at a contrast of 4.5, and those near the overlap red come late. */
export const RECORD_COLORS = [
  "#2563EB",
  "#7C3AED",
  "#047857",
  "#854D0E",
  "#A21CAF",
  "#0E7490",
  "#4D7C0F",
  "#1E3A8A",
  "#BE185D",
  "#B45309",
  "#581C87",
  "#134E4A",
];
