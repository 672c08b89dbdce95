import { FlatList, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, EmptyState, Screen } from "@/components/ui";
import { useInbox } from "@/hooks/useInbox";
import { useToday } from "@/hooks/useNow";
import useRequest from "@/hooks/useRequest";
import useShownProblems from "@/hooks/useShownProblems";
import { useText } from "@/i18n";
import { saveChanges } from "@/services/edits.service";
import { linkOf, openLink } from "@/services/notices/inApp";
import { syncNow } from "@/services/sync.service";
import { space } from "@/theme";
import NoticeRow from "./NoticeRow";

const markRead = (notices) =>
  saveChanges(
    notices.map(({ id }) => ({ collection: "notifications", id, fields: { read: true } })),
  );

function handleOpen(notice) {
  markRead([notice]);
  openLink(linkOf(notice));
}

export default function InboxScreen() {
  const { t } = useText();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const notices = useInbox();
  const refresh = useRequest();
  const unread = notices.filter((notice) => !notice.read);
  useShownProblems(unread.flatMap(({ params }) => params?.key ?? []));

  return (
    <Screen
      back
      scroll={false}
      title={t("inbox.title")}
      subtitle={t("inbox.unread", { unread: unread.length })}
      actions={
        <Button
          variant="plain"
          title={t("inbox.markAllRead")}
          disabled={unread.length === 0}
          style={styles.markAll}
          onPress={() => markRead(unread)}
        />
      }
    >
      <FlatList
        data={notices}
        extraData={today}
        renderItem={({ item }) => <NoticeRow notice={item} today={today} onPress={handleOpen} />}
        initialNumToRender={8}
        windowSize={5}
        refreshing={refresh.busy}
        onRefresh={() => refresh.run(syncNow)}
        contentContainerStyle={[styles.list, { paddingBottom: space.xl + insets.bottom }]}
        ListEmptyComponent={
          <EmptyState
            icon="notifications"
            title={t("inbox.empty")}
            message={t("inbox.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.md, gap: space.sm },
  markAll: { paddingHorizontal: space.sm },
});
