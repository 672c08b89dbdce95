import { findRecord, formatDuration } from "@family-planner/core";
import { router } from "expo-router";
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { itemLink, itemTitle, problemBadges, problemsOf } from "@/components/day";
import { Badge, Text, Touchable } from "@/components/ui";
import { useFamilyData } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { colors, space, TOUCH_SIZE } from "@/theme";

const listOf = (texts) => [...new Set(texts)].filter(Boolean).join(", ");

function placeOf(ride, day, data) {
  const lesson = day.items.find(({ eventId }) => eventId === ride.forEventId);
  if (lesson?.kind === "school") return findRecord(data.children, ride.childId).schoolName;
  return findRecord(data.academies, ride.academyId)?.name;
}

/** How, where, and what the children do next. */
function detailOf({ rides, next }, { day, data, t }) {
  const [{ mode }] = rides;
  return [
    mode !== "car" && t(`today.rides.escort.${mode}`),
    listOf(rides.map((ride) => placeOf(ride, day, data))),
    next && t("today.rides.then", { time: next.start, title: itemTitle(next, t) }),
  ]
    .filter(Boolean)
    .join(" · ");
}

/** A line has room for one badge, and a problem matters more than the countdown. */
function badgeOf({ rides, done }, { day, problems, wait, t, language }) {
  if (done) return { title: t("common.item.done"), tone: "success" };
  const [problem] = problemBadges(
    rides.flatMap((ride) => problemsOf(ride, problems, day)),
    t,
  );
  if (problem || wait === null) return problem;
  const title =
    wait > 0
      ? t("today.rides.in", { length: formatDuration(wait, language) })
      : t("today.rides.now");
  return { title, tone: "info" };
}

/** One car of My rides. `wait` is the minutes until it starts, for the one that comes next. */
export default function TripRow({ trip, day, problems, date, wait }) {
  const { t, language } = useText();
  const data = useFamilyData();
  const { rides } = trip;
  const memo = listOf(rides.map((ride) => ride.memo));
  const detail = detailOf(trip, { day, data, t });
  const badge = badgeOf(trip, { day, problems, wait, t, language });
  return (
    <Touchable
      testID={`my-ride-${rides[0].eventId}`}
      style={styles.row}
      onPress={() => router.push(itemLink(rides[0], date))}
    >
      <Text variant="heading" color={trip.done ? colors.textMuted : undefined} style={styles.time}>
        {rides[0].start}
      </Text>
      <View style={styles.text}>
        <View style={styles.headline}>
          <Text variant="label" color={colors.text} style={styles.title}>
            {rides.map(({ eventId, childId, title }, index) => {
              const { name, color } = findRecord(data.children, childId);
              return (
                <Fragment key={eventId}>
                  {index > 0 ? ", " : null}
                  <Text variant="label" color={color} style={styles.name}>
                    {name}
                  </Text>
                  {title === rides[index + 1]?.title ? null : ` ${title}`}
                </Fragment>
              );
            })}
          </Text>
          {badge ? <Badge {...badge} /> : null}
        </View>
        {detail ? <Text variant="caption">{detail}</Text> : null}
        {memo ? (
          <Text variant="caption" color={colors.textSoft} numberOfLines={2}>
            {memo}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: 5,
    borderTopWidth: 1,
    borderColor: colors.fill,
  },
  time: { fontVariant: ["tabular-nums"] },
  text: { flex: 1 },
  headline: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs },
  title: { flexGrow: 1, flexShrink: 1, fontSize: 15 },
  name: { fontSize: 15, fontWeight: "700" },
});
