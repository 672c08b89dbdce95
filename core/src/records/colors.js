/**
 * Each holds white text at a contrast of 4.5. They are handed out in this order, so the first five,
 * which share one clock, are far from each other, and every later one is far from its neighbours.
 */
export const RECORD_COLORS = [
  "#2563EB",
  "#B45309",
  "#047857",
  "#A21CAF",
  "#1E3A8A",
  "#4D7C0F",
  "#BE185D",
  "#0E7490",
  "#854D0E",
  "#7C3AED",
  "#134E4A",
  "#581C87",
];

/** The first colour that none of these records has. */
export const nextColor = (records) =>
  RECORD_COLORS.find((free) => records.every(({ color }) => color !== free)) ?? RECORD_COLORS[0];
