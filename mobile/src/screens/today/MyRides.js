import {
  currentTrip,
  firstTripAfter,
  formatDate,
  isTripOver,
  memberTrips,
} from "@family-planner/core";
import { memo, useState } from "react";
import { StyleSheet } from "react-native";
import { Card, Icon, Text, Touchable } from "@/components/ui";
import { useMe, usePlanner } from "@/hooks/useFamily";
import { useMinuteOn } from "@/hooks/useNow";
import useProblems from "@/hooks/useProblems";
import { useText } from "@/i18n";
import { colors, space, TOUCH_SIZE } from "@/theme";
import FoldHeading from "./FoldHeading";
import TripRow from "./TripRow";

/** Says that the member is off duty, and leads to the day of their next ride. */
function NoMoreRides({ title, date, onDateChange }) {
  const { t, language } = useText();
  const next = firstTripAfter(usePlanner(), useMe().member?.id, date);
  if (!next) return <Text style={styles.none}>{title}</Text>;
  return (
    <Touchable style={styles.next} onPress={() => onDateChange(next.date)}>
      <Text style={styles.nextText}>
        {title}{" "}
        <Text color={colors.primary}>
          {t("today.rides.next", {
            date: formatDate(next.date, language),
            time: next.trip.rides[0].start,
          })}
        </Text>
      </Text>
      <Icon name="chevron-forward" size={16} color={colors.primary} />
    </Touchable>
  );
}

/** Every ride of the member who is looking, whichever child the clock shows. */
export default memo(function MyRides({ date, onDateChange }) {
  const { t } = useText();
  const day = usePlanner().day(date);
  const trips = memberTrips(day, useMe().member?.id);
  const problems = useProblems(date);
  const minute = useMinuteOn(date);
  const [unfolded, setUnfolded] = useState(false);
  const left = trips.filter((trip) => minute === null || !isTripOver(trip, minute));
  const overCount = trips.length - left.length;
  const current = minute === null ? null : currentTrip(trips, minute);

  return (
    <Card testID="my-rides" style={styles.card}>
      <FoldHeading
        title={[t("today.rides.title"), left.length || null].filter(Boolean).join(" ")}
        fold={overCount > 0 && t("today.rides.over", { number: overCount })}
        open={unfolded}
        onToggle={() => setUnfolded(!unfolded)}
      />
      {(unfolded ? trips : left).map((trip) => (
        <TripRow
          key={trip.rides[0].eventId}
          trip={trip}
          day={day}
          problems={problems}
          date={date}
          wait={trip === current ? trip.startMinute - minute : null}
        />
      ))}
      {left.length === 0 ? (
        <NoMoreRides
          title={t(overCount ? "today.rides.allOver" : "today.rides.none")}
          date={date}
          onDateChange={onDateChange}
        />
      ) : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  none: { paddingBottom: 10 },
  next: { minHeight: TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: space.sm },
  nextText: { flex: 1 },
});
