import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui";
import { colors } from "@/theme";

const EDGE = 5;

/** Each line is only as wide as the round hole is at its height. */
export default function Centre({ radius, headline, lines }) {
  const fontSize = Math.max(9, Math.min(13, Math.floor(radius / 5.6)));
  const lineHeight = fontSize + 4;
  const headSize = Math.round(fontSize * 1.9);
  // The headline is short, so the block sits high and leaves the widest part to the lines.
  const top = -(headSize + 2 + lines.length * lineHeight) / 2 - (lines.length > 1 ? 5 : 0);
  const widthAt = (index) => {
    const upper = top + headSize + 2 + index * lineHeight;
    const farthest = Math.max(Math.abs(upper), Math.abs(upper + lineHeight - 2));
    return 2 * (Math.sqrt(radius ** 2 - farthest ** 2) - EDGE);
  };
  const fixed = { numberOfLines: 1, maxFontSizeMultiplier: 1 };

  return (
    <View testID="clock-centre" style={[styles.centre, { marginTop: top }]}>
      <Text {...fixed} variant="title" style={{ fontSize: headSize, lineHeight: headSize + 2 }}>
        {headline}
      </Text>
      {lines.map(({ text, suffix, color = colors.textMuted, strong }, index) => {
        const style = { fontSize, lineHeight, fontWeight: strong ? "700" : "500" };
        return (
          <View key={index} style={[styles.line, { maxWidth: widthAt(index) }]}>
            <Text {...fixed} color={color} style={[style, styles.shrinks]}>
              {text}
            </Text>
            {suffix ? (
              <Text {...fixed} color={color} style={[style, styles.keeps]}>
                {suffix}
              </Text>
            ) : null}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { position: "absolute", top: "50%", left: 0, right: 0, alignItems: "center" },
  line: { flexDirection: "row", gap: 3 },
  shrinks: { flexShrink: 1 },
  keeps: { flexShrink: 0 },
});
