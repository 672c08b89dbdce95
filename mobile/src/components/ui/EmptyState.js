import { StyleSheet, View } from "react-native";
import { colors, space } from "@/theme";
import Button from "./Button";
import Icon from "./Icon";
import Text from "./Text";

export default function EmptyState({ icon, title, message, action, onPress }) {
  return (
    <View style={styles.empty}>
      <View style={styles.circle}>
        <Icon name={icon} size={34} color={colors.primary} />
      </View>
      <Text variant="title" style={styles.centered}>
        {title}
      </Text>
      {message ? <Text style={styles.centered}>{message}</Text> : null}
      {action ? <Button title={action} onPress={onPress} style={styles.action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: "center", gap: space.md, paddingVertical: 40, paddingHorizontal: space.lg },
  circle: {
    width: 76,
    height: 76,
    borderRadius: 38,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.primaryTint,
  },
  centered: { textAlign: "center" },
  action: { paddingHorizontal: space.xl },
});
