import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "@/theme";
import Touchable from "./Touchable";

export default function Card({ style, ...props }) {
  const Box = props.onPress ? Touchable : View;
  return <Box style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
