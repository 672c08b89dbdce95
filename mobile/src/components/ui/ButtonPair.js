import { StyleSheet, View } from "react-native";
import { space } from "@/theme";
import Button from "./Button";

/** A card's quiet choice and its main one, each given as Button props. */
export default function ButtonPair({ quiet, main }) {
  return (
    <View style={styles.pair}>
      <Button variant="plain" style={styles.button} {...quiet} />
      <Button variant="secondary" style={styles.button} {...main} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1, minWidth: 120 },
});
