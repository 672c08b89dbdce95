import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { colors } from "@/theme";

// In a browser, an icon that asks for the font itself stays blank for good if that takes over 12
// seconds. Once it has been asked for, icons no longer wait, and show whenever it arrives.
Ionicons.loadFont().catch(() => {});

/** An Ionicons glyph. It is decoration: the control around it carries the label. */
export default memo(function Icon({ name, size = 20, color = colors.textSoft }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
});
