import { daysBetween, findRecord, formatDate, KOREA_OFFSET_MINUTES } from "@family-planner/core";
import { router } from "expo-router";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import AdultsRow from "@/components/adults/AdultsRow";
import AlertsStoppedBanner from "@/components/arrivals/AlertsStoppedBanner";
import { ChildChips, dateColor } from "@/components/day";
import { PickerButton } from "@/components/form";
import NoChildren from "@/components/NoChildren";
import HomeSick from "@/components/schedule/HomeSick";
import SyncStatus from "@/components/SyncStatus";
import { IconButton, Screen, Text } from "@/components/ui";
import { useMe, usePlanner, useRecords } from "@/hooks/useFamily";
import { useUnreadCount } from "@/hooks/useInbox";
import useProblems from "@/hooks/useProblems";
import { useText } from "@/i18n";
import { refreshAll } from "@/services/sync.service";
import { colors, space } from "@/theme";
import ClockCard from "./ClockCard";
import DayList from "./DayList";
import FirstSteps from "./FirstSteps";
import MyRides from "./MyRides";
import NextProblem from "./NextProblem";
import Questions from "./Questions";
import useShownDay from "./useShownDay";

const NEAR_DAYS = { "-1": "today.yesterday", 0: "today.title", 1: "today.tomorrow" };

function headerText(date, today, { t, language }) {
  const near = NEAR_DAYS[daysBetween(today, date)];
  const style = date.slice(0, 4) === today.slice(0, 4) ? "day" : "full";
  const abroad = new Date().getTimezoneOffset() !== -KOREA_OFFSET_MINUTES;
  return {
    title: near ? t(near) : formatDate(date, language, "weekday"),
    subtitle: (
      <Text variant="caption" color={dateColor(date)} maxFontSizeMultiplier={1.4}>
        {formatDate(date, language, near ? "short" : style)}
        {abroad ? ` · ${t("today.koreanTime")}` : null}
      </Text>
    ),
  };
}

function HeaderActions({ date, childId, canAdd, onDateChange }) {
  const { t } = useText();
  const unread = useUnreadCount();
  return (
    <>
      <PickerButton mode="date" value={date} label={t("today.pickDay")} onChange={onDateChange} />
      <IconButton
        icon="notifications-outline"
        label={unread ? t("today.inboxUnread", { unread }) : t("today.inbox")}
        badge={unread}
        onPress={() => router.push("/inbox")}
      />
      {canAdd ? (
        <IconButton
          icon="add"
          label={t("event.addTitle")}
          color={colors.onSolid}
          fill={colors.primary}
          onPress={() => router.push({ pathname: "/event/add", params: { date, childId } })}
        />
      ) : null}
    </>
  );
}

export default function TodayScreen() {
  const text = useText();
  const { isParent } = useMe();
  const children = useRecords("children");
  const { date, today, setDate, childId, setChildId } = useShownDay();
  const hasRides = useRecords("events").some(({ kind }) => kind === "ride");
  const day = usePlanner().day(date);
  const problems = useProblems(date);
  const child = children.length === 1 ? children[0] : findRecord(children, childId);
  const shownChildren = useMemo(() => (child ? [child] : children), [child, children]);
  const items = day.items.filter((item) => !child || item.childId === child.id);
  const banner = <NextProblem date={date} problems={problems} />;
  const myRides = <MyRides date={date} onDateChange={setDate} />;

  return (
    <Screen
      {...headerText(date, today, text)}
      onRefresh={refreshAll}
      actions={
        <HeaderActions
          date={date}
          childId={child?.id}
          canAdd={isParent && children.length > 0}
          onDateChange={setDate}
        />
      }
    >
      <SyncStatus />
      <AlertsStoppedBanner />
      {children.length === 0 ? (
        <NoChildren />
      ) : (
        <View style={styles.stack}>
          {isParent ? null : banner}
          {isParent ? null : myRides}
          {children.length > 1 ? (
            <ChildChips options={children} value={child?.id} onChange={setChildId} />
          ) : null}
          {isParent ? banner : null}
          <ClockCard
            date={date}
            today={today}
            day={day}
            problems={problems}
            shownChildren={shownChildren}
            onDateChange={setDate}
          />
          {isParent ? <FirstSteps /> : null}
          {isParent && hasRides ? myRides : null}
          <Questions items={items} date={date} today={today} />
          {hasRides ? <AdultsRow date={date} /> : null}
          {child ? <HomeSick child={child} date={date} /> : null}
          <DayList date={date} childId={child?.id} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.sm } });
