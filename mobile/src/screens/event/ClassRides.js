import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { ItemRow } from "@/components/day";
import { Button, Section } from "@/components/ui";
import { useMe, usePlanner } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { space } from "@/theme";

/** The rides to and from a class or school, and buttons for those that it lacks. */
export default function ClassRides({ item, date }) {
  const { t } = useText();
  const { isParent } = useMe();
  const rides = usePlanner()
    .day(date)
    .items.filter(({ forEventId }) => forEventId === item.eventId);
  const lacking = ["start", "end"].filter(
    (anchor) => isParent && !rides.some(({ event }) => event.anchor === anchor),
  );
  if (rides.length + lacking.length === 0) return null;

  return (
    <Section title={t("event.rides")}>
      {rides.map((ride) => (
        <ItemRow key={ride.eventId} item={ride} date={date} />
      ))}
      <View style={styles.buttons}>
        {lacking.map((anchor) => (
          <Button
            key={anchor}
            variant="secondary"
            title={t(`event.addRide.${anchor}`)}
            style={styles.button}
            onPress={() =>
              router.push({
                pathname: "/event/add",
                params: { forEventId: item.eventId, anchor, date },
              })
            }
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1 },
});
