import { memo } from "react";
import { Platform, Text as NativeText, StyleSheet } from "react-native";
import { type } from "@/theme";

/** `variant` is title, heading, body, label or caption. */
export default memo(function Text({ variant = "body", color, style, ...props }) {
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={2}
      style={[variants[variant], color && { color }, style]}
      {...props}
    />
  );
});

// In a browser, Korean otherwise breaks between any two letters.
const wholeWords = Platform.select({ web: { wordBreak: "keep-all", overflowWrap: "anywhere" } });

const variants = StyleSheet.create(
  Object.fromEntries(
    Object.entries(type).map(([name, font]) => [name, { ...font, ...wholeWords }]),
  ),
);
