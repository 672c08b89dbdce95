import { errorText } from "@family-planner/core";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui";
import { useText } from "@/i18n";
import { colors, space } from "@/theme";

/** Two fields side by side. */
export function FieldPair({ children }) {
  return (
    <View style={styles.pair}>
      {children.map((child, index) => (
        <View key={index} style={styles.half}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** A label with an `aside` at its right, a control, and beneath it the hint or react-hook-form's `error`. */
export default function Field({ label, aside, hint, error, children }) {
  const { language } = useText();
  return (
    <View style={styles.field}>
      {label ? (
        <View style={styles.head}>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          {aside ? (
            <Text variant="label" color={colors.primary}>
              {aside}
            </Text>
          ) : null}
        </View>
      ) : null}
      {children}
      {error?.message ? (
        <Text variant="caption" role="alert" color={colors.alert}>
          {errorText(error.message, language)}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  head: { flexDirection: "row", flexWrap: "wrap", columnGap: space.xs },
  label: { flexGrow: 1, flexShrink: 1 },
  pair: { flexDirection: "row", gap: space.sm },
  half: { flex: 1, minWidth: 0 },
});
