import { ActivityIndicator, StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { Button } from "@/components/ui";
import useRequest from "@/hooks/useRequest";
import { useText } from "@/i18n";
import { syncNow } from "@/services/sync.service";
import { colors } from "@/theme";
import EntryFrame from "./EntryFrame";
import SignOutButton from "./SignOutButton";

/** Shown only while this phone has no copy of the family at all. */
export default function ConnectingScreen() {
  const { t } = useText();
  const offline = useSelector((state) => state.status.offline);
  const request = useRequest();
  if (!offline) {
    return (
      <ActivityIndicator
        size="large"
        color={colors.primary}
        aria-label={t("account.connecting.loading")}
        style={styles.spinner}
      />
    );
  }
  return (
    <EntryFrame title={t("account.connecting.title")} message={t("sync.errors.offline")}>
      <Button title={t("account.retry")} busy={request.busy} onPress={() => request.run(syncNow)} />
      <SignOutButton />
    </EntryFrame>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
