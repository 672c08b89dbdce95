import { StyleSheet, View } from "react-native";
import { Card, Icon, Text } from "@/components/ui";
import { colors, space } from "@/theme";

/** `facts` are `[icon, text]`; those without text are left out. */
export default function Facts({ facts }) {
  const known = facts.filter(([, text]) => text);
  if (known.length === 0) return null;
  return (
    <Card style={styles.card}>
      {known.map(([icon, text]) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} size={18} color={colors.textMuted} />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  fact: { flexDirection: "row", gap: space.sm },
  text: { flex: 1 },
});
