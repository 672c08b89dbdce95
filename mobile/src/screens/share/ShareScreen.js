import { sharedSchedule, weekOf } from "@family-planner/core";
import { useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import NoChildren from "@/components/NoChildren";
import { Field, SwitchRow } from "@/components/form";
import {
  AfterFirstPaint,
  Button,
  Card,
  Chip,
  Chips,
  Screen,
  Section,
  showToast,
  Text,
} from "@/components/ui";
import { useFamilyData, useMe, usePlanner } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { shareFile } from "@/services/shareFile";
import capturePicture from "./capturePicture";
import SchedulePicture from "./SchedulePicture";

const RANGES = { today: (today) => [today], week: weekOf };

export default function ShareScreen() {
  const { t, language } = useText();
  const data = useFamilyData();
  const planner = usePlanner();
  const today = useToday();
  const { settings } = useMe();
  const picture = useRef(null);
  const [leftOutIds, setLeftOutIds] = useState([]);
  const [range, setRange] = useState("today");
  // Showing names once does not change the setting, so the next image is masked again.
  const [masked, setMasked] = useState(settings.maskNames);
  const [busy, setBusy] = useState(false);
  const schedule = useMemo(() => {
    const childIds = data.children.map(({ id }) => id).filter((id) => !leftOutIds.includes(id));
    const dates = RANGES[range](today);
    return sharedSchedule(data, planner, { childIds, dates, masked, language });
  }, [data, planner, leftOutIds, range, today, masked, language]);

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
              selected={range === name}
              onPress={() => setRange(name)}
            />
          ))}
        </Chips>
      </Field>
      <SwitchRow
        label={t("share.mask")}
        hint={t("share.maskHint")}
        value={masked}
        onChange={setMasked}
      />
      <Section title={t("share.preview")}>
        {hasChild ? (
          <AfterFirstPaint>
            <Card style={styles.frame}>
              <SchedulePicture ref={picture} schedule={schedule} />
            </Card>
          </AfterFirstPaint>
        ) : (
          <Text>{t("share.chooseChild")}</Text>
        )}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ frame: { padding: 4 } });
