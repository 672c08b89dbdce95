import { Platform, Text as NativeText, StyleSheet } from "react-native";
import { type } from "@/theme";

/** `variant` is title, heading, body, label or caption. */
export default function Text({ variant = "body", color, style, ...props }) {
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={2}
      style={[styles.wholeWords, type[variant], color && { color }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Korean otherwise breaks between any two letters.
  wholeWords: Platform.select({
    web: { wordBreak: "keep-all", overflowWrap: "anywhere" },
    default: {},
  }),
});
