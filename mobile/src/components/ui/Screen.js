import { useState } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useText } from "@/i18n";
import { colors, CONTENT_WIDTH, space } from "@/theme";
import Button from "./Button";
import goBack from "./goBack";
import IconButton from "./IconButton";
import Text from "./Text";

function Body({ onRefresh, bottomInset, children }) {
  const { t } = useText();
  const [refreshing, setRefreshing] = useState(false);
  const handleRefresh = async () => {
    setRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setRefreshing(false);
    }
  };
  // A browser has no pull-to-refresh, so it gets a button.
  const pulls = onRefresh && Platform.OS !== "web";
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.column,
        styles.content,
        { paddingBottom: space.xl + bottomInset },
      ]}
      refreshControl={
        pulls ? <RefreshControl refreshing={refreshing} onRefresh={handleRefresh} /> : undefined
      }
    >
      {children}
      {onRefresh && !pulls ? (
        <Button
          variant="plain"
          icon="refresh"
          title={t("common.refresh")}
          busy={refreshing}
          onPress={handleRefresh}
        />
      ) : null}
    </ScrollView>
  );
}

/**
 * Every screen's frame. `back` adds the back button (tabs leave it out), `actions` are header
 * buttons, `footer` stays above the keyboard, and `scroll={false}` suits a list of its own.
 */
export default function Screen({
  title,
  subtitle,
  back,
  actions,
  footer,
  onRefresh,
  scroll = true,
  children,
}) {
  const { t } = useText();
  const insets = useSafeAreaInsets();
  // On a tab, the tab bar already clears the home bar.
  const bottomInset = back ? insets.bottom : 0;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.headerBar, { paddingTop: insets.top }]}>
        <View style={[styles.column, styles.header]}>
          {back ? (
            <IconButton icon="chevron-back" label={t("common.back")} onPress={goBack} />
          ) : null}
          <View style={[styles.titles, back && styles.afterBack]}>
            <Text
              variant="title"
              role="heading"
              aria-level={1}
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" maxFontSizeMultiplier={1.4}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions}
        </View>
      </View>
      {scroll ? (
        <Body onRefresh={onRefresh} bottomInset={footer ? 0 : bottomInset}>
          {children}
        </Body>
      ) : (
        <View style={[styles.column, styles.fill]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footerBar, { paddingBottom: bottomInset }]}>
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  column: { width: "100%", maxWidth: CONTENT_WIDTH, alignSelf: "center" },
  headerBar: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  header: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
  titles: { flex: 1, marginHorizontal: space.xs },
  afterBack: { marginLeft: space.sm },
  content: { gap: space.md, padding: space.md },
  fill: { flex: 1 },
  footerBar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footer: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: 10 },
});
