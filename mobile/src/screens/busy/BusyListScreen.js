import { activeMembers, formatDate, isDate, isWeeklyBusyTime } from "@family-planner/core";
import { router, useLocalSearchParams } from "expo-router";
import { StyleSheet, View } from "react-native";
import { busyTitle, busyWhen } from "@/components/adults/adultText";
import { Button, CappedList, Row, Screen, Section, Text } from "@/components/ui";
import { useMe, useRecords } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { space } from "@/theme";

const FIRST_SHOWN = 8;
const KINDS = { weekly: "repeat", away: "airplane" };

const firstDay = (busyTime) => (isWeeklyBusyTime(busyTime) ? "" : (busyTime.from ?? ""));
const inOrder = (a, b) => firstDay(a).localeCompare(firstDay(b));

function BusyRow({ busyTime, date }) {
  const text = useText();
  const { t, language } = text;
  const { isParent } = useMe();
  const today = useToday();
  const freed = (busyTime.freeDates ?? []).filter((day) => day >= today);
  const handleOpen = () =>
    router.push({ pathname: "/busy/[id]", params: { id: busyTime.id, date } });
  return (
    <Row
      icon={isWeeklyBusyTime(busyTime) ? KINDS.weekly : KINDS.away}
      title={busyTitle(busyTime, t)}
      subtitle={busyWhen(busyTime, text)}
      onPress={isParent ? handleOpen : undefined}
    >
      {freed.length > 0 ? (
        <Text variant="caption">
          {t("busy.freed", { dates: freed.map((day) => formatDate(day, language)).join(", ") })}
        </Text>
      ) : null}
    </Row>
  );
}

function AddButtons({ member, date }) {
  const { t } = useText();
  return (
    <View style={styles.buttons}>
      {Object.keys(KINDS).map((kind) => (
        <Button
          key={kind}
          variant="secondary"
          icon="add"
          title={t(`busy.kind.${kind}`)}
          label={`${member.displayName}: ${t(`busy.kind.${kind}`)}`}
          style={styles.button}
          onPress={() =>
            router.push({ pathname: "/busy/add", params: { memberId: member.id, kind, date } })
          }
        />
      ))}
    </View>
  );
}

export default function BusyListScreen() {
  const { t } = useText();
  const params = useLocalSearchParams();
  const { isParent, plus } = useMe();
  const today = useToday();
  const date = isDate(params.date) && params.date > today ? params.date : today;
  const members = activeMembers(useRecords("members"), plus);
  const ahead = useRecords("busyTimes")
    .filter(({ to }) => !to || to >= today)
    .sort(inOrder);

  return (
    <Screen back title={t("busy.title")}>
      <Text variant="caption">{t(isParent ? "busy.about" : "busy.aboutForGuardian")}</Text>
      {members.map((member) => {
        const own = ahead.filter(({ memberId }) => memberId === member.id);
        return (
          <Section key={member.id} title={member.displayName}>
            <CappedList
              items={own}
              initial={FIRST_SHOWN}
              renderItem={(one) => <BusyRow key={one.id} busyTime={one} date={date} />}
            />
            {isParent ? <AddButtons member={member} date={date} /> : null}
            {isParent || own.length > 0 ? null : <Text variant="caption">{t("busy.none")}</Text>}
          </Section>
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.sm },
});
