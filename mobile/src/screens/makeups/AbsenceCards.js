import {
  addClassRides,
  formatDate,
  formatDuration,
  formatSpan,
  setAbsenceStatus,
} from "@family-planner/core";
import { router } from "expo-router";
import { useCallback } from "react";
import { View } from "react-native";
import { itemLink } from "@/components/day";
import { Badge, Button, ButtonPair, Card, ignoreSecondTap, Row, Text } from "@/components/ui";
import { usePlanner, useRecord } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { saveWithUndo } from "@/services/edits.service";
import SwipeToDismiss from "./SwipeToDismiss";
import useLesson from "./useLesson";

const TONES = { scheduled: "info", done: "success", dismissed: "neutral" };

export const missedText = ({ date, minutes }, { t, language }) =>
  t("makeups.missed", {
    date: formatDate(date, language),
    length: formatDuration(minutes, language),
  });

export function PendingCard({ absence }) {
  const text = useText();
  const { t, language } = text;
  const lesson = useLesson(absence);
  const handleDismiss = useCallback(
    () => saveWithUndo([setAbsenceStatus(absence, "dismissed")], t("makeups.dismissedToast")),
    [absence, t],
  );
  if (!lesson) return null;

  const action = (key, onPress) => ({
    title: t(key),
    label: `${t(key)}: ${lesson.title}, ${formatDate(lesson.date, language)}`,
    onPress,
  });
  const handleSchedule = () =>
    router.push({ pathname: "/makeup/[id]", params: { id: absence.id } });
  return (
    <SwipeToDismiss title={t("makeups.dismiss")} onDismiss={handleDismiss}>
      <Card testID="pending-absence">
        <View>
          <Text variant="heading">{lesson.title}</Text>
          <Text variant="caption">{missedText(lesson, text)}</Text>
        </View>
        <ButtonPair
          quiet={action("makeups.dismiss", handleDismiss)}
          main={action("makeups.schedule", handleSchedule)}
        />
      </Card>
    </SwipeToDismiss>
  );
}

function RidesOffer({ absence, makeup }) {
  const { t } = useText();
  const changes = addClassRides(usePlanner(), absence, makeup);
  if (changes.length === 0) return null;
  const handleAdd = () => {
    ignoreSecondTap();
    saveWithUndo(changes, t("makeups.ridesAdded"));
  };
  return (
    <Button
      variant="secondary"
      icon="car"
      title={t("makeups.addRides")}
      label={`${t("makeups.addRides")}: ${makeup.title}`}
      onPress={handleAdd}
    />
  );
}

/** A scheduled or done absence opens its make-up, and a dismissed one can be brought back. */
export function SettledCard({ absence, makeup, status }) {
  const text = useText();
  const { t, language } = text;
  const child = useRecord("children", absence.childId);
  const lesson = useLesson(absence);
  if (!lesson) return null;

  const date = makeup?.date ?? makeup?.startsOn;
  const handleRestore = () =>
    saveWithUndo([setAbsenceStatus(absence, "pending")], t("makeups.restoredToast"));
  const restore = <Button variant="plain" title={t("makeups.restore")} onPress={handleRestore} />;
  return (
    <>
      <Row
        testID={`${status}-absence`}
        title={`${child.name} · ${lesson.title}`}
        subtitle={missedText(lesson, text)}
        onPress={date ? () => router.push(itemLink({ eventId: makeup.id }, date)) : undefined}
        right={makeup ? undefined : restore}
      >
        {date ? (
          <Text variant="label">{`${formatDate(date, language)} ${formatSpan(makeup)}`}</Text>
        ) : null}
        <Badge title={t(`makeups.status.${status}`)} tone={TONES[status]} />
      </Row>
      {status === "scheduled" ? <RidesOffer absence={absence} makeup={makeup} /> : null}
    </>
  );
}
