import { StyleSheet, View } from "react-native";
import { space } from "@/theme";
import Text from "./Text";

export default function Section({ title, right, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {right}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.xs },
  head: { flexDirection: "row", alignItems: "center", gap: space.sm },
  title: { flex: 1 },
});
