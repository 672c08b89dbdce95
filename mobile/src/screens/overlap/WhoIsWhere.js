import {
  activeMembers,
  findRecord,
  LAST_MINUTE,
  takesTime,
  toClock,
  tripOf,
} from "@family-planner/core";
import { StyleSheet, View } from "react-native";
import { itemTitle } from "@/components/day";
import { Card, Text } from "@/components/ui";
import { useFamilyData, usePlanner } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { colors, radius, space } from "@/theme";

const MARGIN_MINUTES = 15;
// Enough of a long item, such as school, to show which way it runs.
const LONGEST_SHOWN = 60;

function windowAround([first, second]) {
  const clashEnds = Math.max(Math.min(first.endMinute, second.endMinute), second.startMinute);
  const from = Math.max(
    first.startMinute,
    Math.min(first.endMinute, second.startMinute) - LONGEST_SHOWN,
  );
  const to = Math.min(Math.max(first.endMinute, second.endMinute), clashEnds + LONGEST_SHOWN);
  return {
    from: Math.max(from - MARGIN_MINUTES, 0),
    to: Math.min(to + MARGIN_MINUTES, LAST_MINUTE),
  };
}

function Bar({ from, to, span, color, height }) {
  const share = (minute) =>
    Math.min(Math.max((minute - span.from) / (span.to - span.from), 0), 1) * 100;
  const place = { marginLeft: `${share(from)}%`, width: `${share(to) - share(from)}%` };
  return <View style={[styles.bar, place, { height, backgroundColor: color }]} />;
}

/** A strip of time around the overlap, with a lane for each driver, or for the one child. */
export default function WhoIsWhere({ overlap }) {
  const { t } = useText();
  const { children, members } = useFamilyData();
  const planner = usePlanner();
  const day = planner.day(overlap.date);
  const [first, second] = overlap.items;
  const span = windowAround(overlap.items);
  const nearby = day.items.filter(
    (item) => takesTime(item) && item.endMinute > span.from && item.startMinute < span.to,
  );
  const childOf = (item) => findRecord(children, item.childId);
  const lanes =
    overlap.type === "child"
      ? [
          {
            id: first.childId,
            name: childOf(first).name,
            items: nearby.filter(({ childId }) => childId === first.childId),
          },
        ]
      : activeMembers(members, planner.plus).map(({ id, displayName }) => ({
          id,
          name: displayName,
          items: nearby.filter(
            (item) => item.driverMemberId === id && tripOf(day, item)[0] === item,
          ),
        }));
  const nameOf = (item) =>
    overlap.type === "child"
      ? itemTitle(item, t)
      : tripOf(day, item)
          .map((rider) => childOf(rider).name)
          .join(", ");

  return (
    <Card style={styles.card}>
      <View style={styles.scale}>
        <Text variant="caption">{toClock(span.from)}</Text>
        <Text variant="caption">{toClock(span.to)}</Text>
      </View>
      {lanes.map(({ id, name, items }) => (
        <View key={id} style={styles.lane}>
          <Text variant="heading">{name}</Text>
          {items.map((item) => (
            <View key={item.eventId} style={styles.entry}>
              <Text variant="caption">
                {nameOf(item)} {item.start}–{item.end}
              </Text>
              <Bar
                from={item.startMinute}
                to={item.endMinute}
                span={span}
                color={childOf(item).color}
                height={12}
              />
            </View>
          ))}
          {items.some(({ eventId }) => overlap.eventIds.includes(eventId)) ? (
            <Bar
              from={second.startMinute}
              to={second.startMinute + overlap.minutes}
              span={span}
              color={colors.alert}
              height={5}
            />
          ) : null}
          {items.length === 0 ? <Text variant="caption">{t("overlap.noRide")}</Text> : null}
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
