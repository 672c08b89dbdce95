import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { colors } from "@/theme";

/** An Ionicons glyph. It is decoration: the control around it carries the label. */
export default memo(function Icon({ name, size = 20, color = colors.textSoft }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
});
