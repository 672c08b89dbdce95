import {
  activeMembers,
  findRecord,
  formatSpan,
  LAST_MINUTE,
  takesTime,
  toClock,
  tripOf,
} from "@family-planner/core";
import { StyleSheet, View } from "react-native";
import { busyHours, busyTitle, riderNames } from "@/components/adults/adultText";
import { itemTitle } from "@/components/day";
import { Card, Text } from "@/components/ui";
import { useFamilyData, usePlanner } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { colors, radius, space } from "@/theme";

const MARGIN_MINUTES = 45;

function Bar({ startMinute, endMinute, view, color, height }) {
  const share = (minute) =>
    Math.min(Math.max((minute - view.from) / (view.to - view.from), 0), 1) * 100;
  const [left, right] = [share(startMinute), share(endMinute)];
  const place = { marginLeft: `${left}%`, width: `${right - left}%` };
  return <View style={[styles.bar, place, { height, backgroundColor: color }]} />;
}

/** `[{ id, name, bars, marked }]`: a lane for each adult, or for the one child. */
function lanesOf({ data, planner, problem, t }) {
  const day = planner.day(problem.date);
  const live = day.items.filter(takesTime);
  const barOf = (item, name) => ({
    key: item.eventId,
    text: `${name} ${formatSpan(item)}`,
    color: findRecord(data.children, item.childId).color,
    span: item,
  });
  if (problem.type === "child") {
    const { id, name } = findRecord(data.children, problem.items[0].childId);
    const own = live.filter(({ childId }) => childId === id);
    return [{ id, name, marked: true, bars: own.map((item) => barOf(item, itemTitle(item, t))) }];
  }
  const busyBarOf = (span) => ({
    key: span.busyTime.id,
    text: `${busyTitle(span.busyTime, t)} ${busyHours(span.busyTime, t)}`,
    color: colors.borderStrong,
    span,
  });
  const spans = planner.busy(problem.date);
  return activeMembers(data.members, planner.plus).map(({ id, displayName }) => ({
    id,
    name: displayName,
    marked: id === problem.memberId,
    bars: [
      ...spans.filter(({ memberId }) => memberId === id).map(busyBarOf),
      ...live
        .filter((item) => item.driverMemberId === id && tripOf(day, item)[0] === item)
        .map((item) => barOf(item, riderNames(data.children, tripOf(day, item)))),
    ],
  }));
}

/** A strip of time around the problem. */
export default function WhoIsWhere({ problem }) {
  const { t } = useText();
  const lanes = lanesOf({ data: useFamilyData(), planner: usePlanner(), problem, t });
  const { startMinute, minutes } = problem;
  const endMinute = minutes ? startMinute + minutes : problem.endMinute;
  const view = {
    from: Math.max(Math.min(startMinute, problem.items[0].endMinute) - MARGIN_MINUTES, 0),
    to: Math.min(endMinute + MARGIN_MINUTES, LAST_MINUTE),
  };
  const isInView = ({ span }) => span.endMinute > view.from && span.startMinute < view.to;

  return (
    <Card style={styles.card}>
      <View style={styles.scale}>
        <Text variant="caption">{toClock(view.from)}</Text>
        <Text variant="caption">{toClock(view.to)}</Text>
      </View>
      {lanes.map(({ id, name, bars, marked }) => (
        <View key={id} style={styles.lane}>
          <Text variant="heading">{name}</Text>
          {bars.filter(isInView).map(({ key, text, color, span }) => (
            <View key={key} style={styles.entry}>
              <Text variant="caption">{text}</Text>
              <Bar
                startMinute={span.startMinute}
                endMinute={span.endMinute}
                {...{ view, color }}
                height={12}
              />
            </View>
          ))}
          {marked ? (
            <Bar {...{ startMinute, endMinute, view }} color={colors.alert} height={5} />
          ) : null}
          {bars.some(isInView) ? null : <Text variant="caption">{t("overlap.noRide")}</Text>}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  scale: { flexDirection: "row", justifyContent: "space-between" },
  lane: {
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.banner,
    backgroundColor: colors.fill,
  },
  entry: { gap: 2 },
  bar: { borderRadius: 4 },
});
