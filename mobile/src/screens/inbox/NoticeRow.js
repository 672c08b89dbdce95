import { formatDate, koreanDate, koreanTime, noticeText } from "@family-planner/core";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { Badge, Row, Text } from "@/components/ui";
import { useText } from "@/i18n";
import { colors, space } from "@/theme";

const LOOKS = {
  briefing: { icon: "sunny", color: colors.warning },
  radar: { icon: "moon", color: colors.primary },
  overlap: { icon: "warning", color: colors.alert },
  uncovered: { icon: "alert-circle", color: colors.alert },
  arrival: { icon: "location", color: colors.success },
  done: { icon: "checkmark-circle", color: colors.success },
  tuition: { icon: "wallet", color: colors.warning },
  exam: { icon: "school", color: colors.primary },
  ride: { icon: "car", color: colors.primary },
  joined: { icon: "person-add", color: colors.primary },
  ntfyChanged: { icon: "key", color: colors.warning },
  lostEdit: { icon: "git-compare", color: colors.warning },
};

function NoticeRow({ notice, today, onPress }) {
  const { t, language } = useText();
  const look = LOOKS[notice.type];
  const { title, body } = noticeText(notice, language);
  const createdAt = Date.parse(notice.createdAt);
  const date = koreanDate(createdAt);
  const day = date === today ? t("shell.tabs.index") : formatDate(date, language);
  return (
    <Row
      testID="notice"
      icon={look?.icon ?? "notifications"}
      color={notice.read ? colors.textMuted : look?.color}
      title={title || body}
      right={null}
      style={[styles.row, !notice.read && styles.unread]}
      onPress={() => onPress(notice)}
    >
      {title ? <Text color={notice.withdrawn ? colors.textMuted : undefined}>{body}</Text> : null}
      <View style={styles.foot}>
        <Text variant="caption">{`${day} ${koreanTime(createdAt)}`}</Text>
        {notice.withdrawn ? <Badge title={t("inbox.withdrawn")} /> : null}
        {notice.read ? null : <Badge tone="info" title={t("inbox.new")} />}
      </View>
    </Row>
  );
}

export default memo(NoticeRow);

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  unread: { borderColor: colors.primary },
  foot: { flexDirection: "row", alignItems: "center", gap: space.sm, marginTop: space.xs },
});
