import { useController } from "react-hook-form";
import { Platform, StyleSheet, Switch, View } from "react-native";
import { Text } from "@/components/ui";
import { colors, space, TOUCH_SIZE } from "@/theme";

const TRACK = { false: colors.borderStrong, true: colors.primary };
const WEB_THUMB = Platform.select({ web: { activeThumbColor: colors.surface } });

/** A switch outside any form. */
export function SwitchRow({ label, hint, value, disabled, onChange }) {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <Switch
        aria-label={label}
        value={Boolean(value)}
        disabled={disabled}
        trackColor={TRACK}
        thumbColor={colors.surface}
        style={styles.switch}
        onValueChange={onChange}
        {...WEB_THUMB}
      />
    </View>
  );
}

export default function SwitchField({ control, name, onChosen, ...props }) {
  const { field } = useController({ control, name });
  const handleChange = (value) => {
    field.onChange(value);
    onChosen?.(value);
  };
  return <SwitchRow value={field.value} onChange={handleChange} {...props} />;
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: space.md },
  text: { flex: 1, gap: 2 },
  switch: Platform.select({ web: { height: 28, width: 52 }, default: {} }),
});
