import { driverOn, formatDate, rideWeekdays, weeklyClasses } from "@family-planner/core";
import { router } from "expo-router";
import { useState } from "react";
import { memberName } from "@/components/adults/adultText";
import { itemIcon } from "@/components/day/itemText";
import NoChildren from "@/components/NoChildren";
import { mondayFirst, scheduleText } from "@/components/schedule/scheduleText";
import { Button, Icon, IconButton, Row, Screen, Section, Text } from "@/components/ui";
import { useFamilyData, useMe } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { colors } from "@/theme";
import EndClassesSheet from "./EndClassesSheet";

/** Opens the class, or while `checked` is true or false, is a checkbox. */
function ClassRow({ lesson: { eventId, event, rides }, color, checked, onToggle }) {
  const text = useText();
  const { t, language } = text;
  const today = useToday();
  const data = useFamilyData();
  const waysOf = (ride) => {
    const mode = ride.mode ?? "car";
    if (mode !== "car") return [t(`common.mode.${mode}`)];
    return mondayFirst(rideWeekdays(data, ride, today)).map(
      (weekday) => memberName(data.members, driverOn(ride, weekday)) ?? t("event.driverUndecided"),
    );
  };
  const rideNotes = ["start", "end"].map((anchor) => {
    const ways = new Set(rides.filter((ride) => ride.anchor === anchor).flatMap(waysOf));
    return ways.size > 0 && t(`event.wayBy.${anchor}`, { modes: [...ways].join(", ") });
  });
  const notes = [
    ...rideNotes,
    event.startsOn > today && t("event.from", { date: formatDate(event.startsOn, language) }),
    event.endsOn && t("event.until", { date: formatDate(event.endsOn, language) }),
  ].filter(Boolean);
  const asCheckbox = checked !== undefined && {
    role: "checkbox",
    "aria-checked": checked,
    right: <Icon name={checked ? "checkbox" : "square-outline"} size={24} color={colors.primary} />,
    onPress: onToggle,
  };
  return (
    <Row
      icon={itemIcon(event)}
      color={color}
      title={event.title}
      subtitle={scheduleText(event, text)}
      onPress={() => router.push({ pathname: "/event/[id]", params: { id: eventId } })}
      {...asCheckbox}
    >
      {notes.length > 0 ? <Text variant="caption">{notes.join(" · ")}</Text> : null}
    </Row>
  );
}

export default function ClassListScreen() {
  const { t } = useText();
  const { isParent } = useMe();
  const data = useFamilyData();
  const today = useToday();
  // Null unless the parent is choosing classes to end.
  const [chosenIds, setChosenIds] = useState(null);
  const [asking, setAsking] = useState(false);
  const lists = data.children.map((child) => [child, weeklyClasses(data, child.id, today)]);
  const all = lists.flatMap(([, classes]) => classes);
  const chosen = all.filter(({ eventId }) => chosenIds?.includes(eventId));

  const toggle = (id) =>
    setChosenIds(
      chosenIds.includes(id) ? chosenIds.filter((other) => other !== id) : [...chosenIds, id],
    );
  const handleEnded = () => {
    setAsking(false);
    setChosenIds(null);
  };
  const footer = chosenIds ? (
    <Button
      title={t("classes.end.chosen", { total: chosen.length })}
      disabled={chosen.length === 0}
      onPress={() => setAsking(true)}
    />
  ) : (
    <Button variant="secondary" title={t("classes.end.choose")} onPress={() => setChosenIds([])} />
  );

  return (
    <Screen
      back
      title={t("more.links.classes")}
      actions={
        chosenIds ? (
          <Button variant="plain" title={t("common.cancel")} onPress={() => setChosenIds(null)} />
        ) : null
      }
      footer={isParent && all.length > 0 ? footer : null}
    >
      {lists.length === 0 ? <NoChildren /> : null}
      {lists.map(([{ id: childId, name, color }, classes]) => (
        <Section
          key={childId}
          title={name}
          right={
            isParent ? (
              <IconButton
                icon="add"
                label={t("classes.add", { name })}
                onPress={() => router.push({ pathname: "/event/add", params: { childId } })}
              />
            ) : null
          }
        >
          {classes.length === 0 ? <Text variant="caption">{t("classes.none")}</Text> : null}
          {classes.map((lesson) => (
            <ClassRow
              key={lesson.eventId}
              lesson={lesson}
              color={color}
              checked={chosenIds?.includes(lesson.eventId)}
              onToggle={() => toggle(lesson.eventId)}
            />
          ))}
        </Section>
      ))}
      {asking ? (
        <EndClassesSheet classes={chosen} onEnded={handleEnded} onClose={() => setAsking(false)} />
      ) : null}
    </Screen>
  );
}
