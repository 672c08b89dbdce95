import { addDays, formatDate, sharedSchedule, weekOf } from "@family-planner/core";
import { useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import NoChildren from "@/components/NoChildren";
import { Field, SwitchRow } from "@/components/form";
import {
  Button,
  Card,
  Chip,
  Chips,
  IconButton,
  Screen,
  Section,
  showToast,
  Text,
} from "@/components/ui";
import { useFamilyData, useMe, usePlanner } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { shareFile } from "@/services/shareFile";
import { space } from "@/theme";
import capturePicture from "./capturePicture";
import SchedulePicture from "./SchedulePicture";

const RANGES = { day: (date) => [date], week: weekOf };

function DateStepper({ range, dates, onStep }) {
  const { t, language } = useText();
  const ends = [...new Set([dates[0], dates.at(-1)])];
  const style = ends.length > 1 ? "day" : "short";
  const step = (direction, icon, sign) => (
    <IconButton
      icon={icon}
      label={t(`share.${direction}.${range}`)}
      onPress={() => onStep(sign * dates.length)}
    />
  );
  return (
    <View style={styles.stepper}>
      {step("previous", "chevron-back", -1)}
      <Text variant="heading" style={styles.dates}>
        {ends.map((date) => formatDate(date, language, style)).join(" – ")}
      </Text>
      {step("next", "chevron-forward", 1)}
    </View>
  );
}

export default function ShareScreen() {
  const { t, language } = useText();
  const data = useFamilyData();
  const planner = usePlanner();
  const today = useToday();
  const { settings } = useMe();
  const picture = useRef(null);
  const [leftOutIds, setLeftOutIds] = useState([]);
  const [range, setRange] = useState("day");
  const [daysAhead, setDaysAhead] = useState(0);
  const dates = useMemo(() => RANGES[range](addDays(today, daysAhead)), [range, today, daysAhead]);
  // Showing names once does not change the setting, so the next image is masked again.
  const [masked, setMasked] = useState(settings.maskNames);
  const [busy, setBusy] = useState(false);
  const schedule = useMemo(() => {
    const childIds = data.children.map(({ id }) => id).filter((id) => !leftOutIds.includes(id));
    return sharedSchedule(data, planner, { childIds, dates, masked, language });
  }, [data, planner, leftOutIds, dates, masked, language]);

  if (data.children.length === 0) {
    return (
      <Screen back title={t("share.title")}>
        <NoChildren />
      </Screen>
    );
  }

  const hasChild = schedule.children.length > 0;
  const handleToggle = (id) =>
    setLeftOutIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
  const handleRange = (name) => {
    setRange(name);
    setDaysAhead(0);
  };
  const handleShare = async () => {
    setBusy(true);
    try {
      const name = `schedule-${schedule.days[0].date}.png`;
      await shareFile({
        name,
        mimeType: "image/png",
        base64: await capturePicture(picture.current),
      });
    } catch (error) {
      showToast(t("share.failed", { reason: error.message }));
    } finally {
      setBusy(false);
    }
  };

  return (
    <Screen
      back
      title={t("share.title")}
      footer={
        <Button
          icon="share-outline"
          title={t("share.action")}
          busy={busy}
          disabled={!hasChild}
          onPress={handleShare}
        />
      }
    >
      <Field label={t("share.children")}>
        <Chips>
          {data.children.map(({ id, name, color }) => (
            <Chip
              key={id}
              title={name}
              color={color}
              selected={!leftOutIds.includes(id)}
              onPress={() => handleToggle(id)}
            />
          ))}
        </Chips>
      </Field>
      <Field label={t("share.range")}>
        <Chips>
          {Object.keys(RANGES).map((name) => (
            <Chip
              key={name}
              title={t(`share.ranges.${name}`)}
              selected={range === name && dates.includes(today)}
              onPress={() => handleRange(name)}
            />
          ))}
        </Chips>
        <DateStepper
          range={range}
          dates={dates}
          onStep={(days) => setDaysAhead(daysAhead + days)}
        />
      </Field>
      <SwitchRow
        label={t("share.mask")}
        hint={t("share.maskHint")}
        value={masked}
        onChange={setMasked}
      />
      <Section title={t("share.preview")}>
        {hasChild ? (
          <Card style={styles.frame}>
            <SchedulePicture ref={picture} schedule={schedule} />
          </Card>
        ) : (
          <Text>{t("share.chooseChild")}</Text>
        )}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 4 },
  stepper: { flexDirection: "row", alignItems: "center", marginTop: space.xs },
  dates: { flex: 1, textAlign: "center" },
});
