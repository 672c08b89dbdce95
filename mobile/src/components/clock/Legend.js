import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui";
import { useText } from "@/i18n";
import { colors } from "@/theme";
import { paintOf } from "./Arc";

/** The looks that an arc's own label does not explain. */
export const EXPLAINED_LOOKS = ["mine", "theirs", "unescorted", "nobody", "free"];

/** Names `looks`, a comma-separated list, so that an unchanged one is not drawn again. */
export default memo(function Legend({ looks, color }) {
  const { t } = useText();
  return (
    <View aria-hidden testID="legend" style={styles.legend}>
      {looks.split(",").map((look) => {
        const { fill, edge = fill, dashes } = paintOf({ look }, color);
        return (
          <View key={look} style={styles.entry}>
            <View
              style={[
                styles.swatch,
                { backgroundColor: fill, borderColor: edge },
                dashes && styles.dashed,
              ]}
            />
            <Text maxFontSizeMultiplier={1.3} style={styles.name}>
              {t(`today.legend.${look}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 10 },
  entry: { flexDirection: "row", alignItems: "center", gap: 4 },
  swatch: { width: 10, height: 13, borderWidth: 1, borderRadius: 1 },
  dashed: { borderStyle: "dashed" },
  name: { fontSize: 12, color: colors.textMuted },
});
