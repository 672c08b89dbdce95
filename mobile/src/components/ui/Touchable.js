import { Pressable, StyleSheet } from "react-native";

/** A button with no look of its own, which dims while pressed or disabled. */
export default function Touchable({ label, disabled, style, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, (pressed || disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });
