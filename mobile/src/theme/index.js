export const colors = {
  primary: "#4F46E5",
  primaryTint: "#EEF2FF",
  page: "#F9FAFB",
  surface: "#FFFFFF",
  fill: "#F3F4F6",
  text: "#111827",
  textSoft: "#374151",
  // Darker than the usual grey, so that it keeps a contrast of 4.5 on every tinted fill.
  textMuted: "#5F6673",
  onSolid: "#FFFFFF",
  border: "#E5E7EB",
  borderStrong: "#9CA3AF",
  success: "#047857",
  successTint: "#D1FAE5",
  danger: "#991B1B",
  dangerTint: "#FEE2E2",
  alert: "#DC2626",
  warning: "#92400E",
  warningTint: "#FEF3C7",
  caution: "#D97706",
  holiday: "#C81E1E",
  otherRide: "#C9CED6",
  scrim: "rgba(17, 24, 39, 0.45)",
};

/** Text colour and fill for each tone of banner, badge and button. */
export const tones = {
  info: { color: colors.primary, tint: colors.primaryTint },
  success: { color: colors.success, tint: colors.successTint },
  warning: { color: colors.warning, tint: colors.warningTint },
  danger: { color: colors.danger, tint: colors.dangerTint },
  neutral: { color: colors.textSoft, tint: colors.fill },
};

/** The outline of an item that overlaps, or that needs a look. */
export const outlines = { danger: colors.alert, warning: colors.caution };

export const space = { xs: 4, sm: 8, md: 12, card: 14, lg: 16, xl: 24 };
export const radius = { banner: 10, control: 12, card: 14, sheet: 20, chip: 22 };
export const TOUCH_SIZE = 44;
export const CONTENT_WIDTH = 560;

export const type = {
  title: { fontSize: 20, fontWeight: "700", color: colors.text },
  heading: { fontSize: 16, fontWeight: "700", color: colors.text },
  body: { fontSize: 15, color: colors.textSoft },
  label: { fontSize: 14, fontWeight: "600", color: colors.textSoft },
  caption: { fontSize: 13, color: colors.textMuted },
};

/** A "#RRGGBB" colour mixed with white; `strength` 1 is the colour itself. */
export function tint(color, strength) {
  const channel = (at) =>
    Math.round(255 - (255 - parseInt(color.slice(at, at + 2), 16)) * strength);
  return `rgb(${channel(1)}, ${channel(3)}, ${channel(5)})`;
}
