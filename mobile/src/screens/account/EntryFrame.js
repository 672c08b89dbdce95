import { Image, KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/components/ui";
import { colors, CONTENT_WIDTH, radius, space } from "@/theme";

const LOGO = require("../../../assets/icon.png");

/** The frame of the screens that come before a family. */
export default function EntryFrame({ title, message, children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.head}>
          <Image source={LOGO} alt="" aria-hidden style={styles.logo} />
          <Text variant="title" role="heading" aria-level={1} style={styles.title}>
            {title}
          </Text>
          <Text style={styles.message}>{message}</Text>
        </View>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    alignSelf: "center",
    width: "100%",
    maxWidth: CONTENT_WIDTH,
    padding: space.xl,
    gap: space.md,
  },
  head: { alignItems: "center", gap: space.sm, marginBottom: space.md },
  logo: { width: 72, height: 72, borderRadius: radius.sheet },
  title: { fontSize: 26, textAlign: "center" },
  message: { textAlign: "center" },
});
