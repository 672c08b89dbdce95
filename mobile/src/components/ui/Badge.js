import { StyleSheet } from "react-native";
import { tones } from "@/theme";
import Text from "./Text";

export default function Badge({ title, tone = "neutral" }) {
  const { color, tint } = tones[tone];
  return (
    <Text color={color} style={[styles.badge, { backgroundColor: tint }]}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    overflow: "hidden",
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 6,
    fontSize: 12,
    fontWeight: "600",
  },
});
