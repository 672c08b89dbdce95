import { useLayoutEffect } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useText } from "@/i18n";
import { colors, CONTENT_WIDTH, radius, space } from "@/theme";
import IconButton from "./IconButton";
import { ignoreSecondTap, TapShield } from "./TapShield";
import Text from "./Text";

/** A bottom sheet, shown for as long as it is rendered. `footer` stays in view below a long list. */
export default function Sheet({ title, onClose, footer, children }) {
  const { t } = useText();
  const insets = useSafeAreaInsets();
  useLayoutEffect(() => {
    ignoreSecondTap();
    return ignoreSecondTap;
  }, []);
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable accessible={false} tabIndex={-1} style={styles.outside} onPress={onClose} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.head}>
            <Text variant="title" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1, minHeight: 60 },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: CONTENT_WIDTH,
    alignSelf: "center",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  head: { flexDirection: "row", alignItems: "center", padding: space.md, paddingLeft: space.lg },
  title: { flex: 1 },
  footer: { borderTopWidth: 1, borderColor: colors.border, padding: space.md },
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
