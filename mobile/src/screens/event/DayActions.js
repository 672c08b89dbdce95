import {
  attendAfterAll,
  cancelAll,
  cancelDay,
  cancelFrom,
  markAbsent,
  putBackOn,
  takesTime,
} from "@family-planner/core";
import { router } from "expo-router";
import { useState } from "react";
import { Button, goBack, ignoreSecondTap, Row, Section, Sheet } from "@/components/ui";
import { useFamilyData, usePlanner } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import useSaveNamingMakeups from "../makeups/useSaveNamingMakeups";
import DayTimesSheet from "./DayTimesSheet";
import MoveSheet from "./MoveSheet";
import ScopeChoice from "./ScopeChoice";

const ATTENDED_KINDS = ["school", "academy", "makeup"];

/** What a parent can do to this day and to the series. */
export default function DayActions({ item, date }) {
  const { t } = useText();
  const data = useFamilyData();
  const planner = usePlanner();
  const [sheet, setSheet] = useState(null);
  const { eventId, event, status } = item;
  const saveWithUndo = useSaveNamingMakeups(eventId);
  const repeats = !event?.date;
  const cancelled = status === "cancelled";
  const cancellation = cancelDay(data, item, date);
  const saving =
    (changes, message = "common.saved") =>
    () => {
      // The row under the finger turns into its opposite.
      ignoreSecondTap();
      saveWithUndo(changes, t(message));
    };

  const actions = [
    status === "absent" && {
      name: "attend",
      icon: "arrow-undo",
      onPress: saving(attendAfterAll(data, item, date)),
    },
    cancelled &&
      !["class", "dismissal"].includes(item.offBecause) && {
        name: "restore",
        icon: "arrow-undo",
        onPress: saving(putBackOn(data, planner, item, date)),
      },
    status !== "absent" &&
      !["closed", "moved"].includes(item.offBecause) &&
      ATTENDED_KINDS.includes(item.kind) && {
        name: cancelled ? "oweMakeup" : "absent",
        icon: "person-remove",
        onPress: saving([markAbsent(item, date)], "event.addedToMakeups"),
      },
    takesTime(item) && !event && { name: "hours", icon: "time", onPress: () => setSheet("hours") },
    takesTime(item) &&
      event &&
      repeats &&
      item.kind !== "ride" && {
        name: "move",
        icon: "swap-horizontal",
        onPress: () => setSheet("move"),
      },
    takesTime(item) && {
      name: "cancel",
      icon: "close-circle",
      onPress: saving(cancellation, "event.cancelledDay"),
    },
    item.offBecause === "break" && {
      name: "breaks",
      icon: "sunny",
      onPress: () => router.push("/breaks"),
    },
    repeats &&
      !cancelled && {
        name: "pause",
        icon: "sunny",
        onPress: () => router.push({ pathname: "/breaks/add", params: { eventId, date } }),
      },
  ];

  const handleDelete = (scope) => {
    const changes = {
      day: cancellation,
      from: cancelFrom(data, item, date),
      all: cancelAll(data, item),
    };
    setSheet(null);
    ignoreSecondTap();
    goBack();
    saveWithUndo(changes[scope], t(scope === "day" ? "event.cancelledDay" : "event.deleted"));
  };

  return (
    <Section title={t("event.changes")}>
      {actions.filter(Boolean).map(({ name, icon, onPress }) => (
        <Row
          key={name}
          icon={icon}
          title={t(`event.action.${name}`)}
          subtitle={t(`event.actionHint.${name}`)}
          right={null}
          onPress={onPress}
        />
      ))}
      {event ? (
        <Button
          variant="danger"
          icon="trash-outline"
          title={t("common.delete")}
          onPress={() => (repeats ? setSheet("delete") : handleDelete("all"))}
        />
      ) : null}
      {sheet === "delete" ? (
        <Sheet title={t("event.deleteWhich")} onClose={() => setSheet(null)}>
          <ScopeChoice date={date} scopes={["day", "from", "all"]} onChoose={handleDelete} />
        </Sheet>
      ) : null}
      {sheet === "move" ? (
        <MoveSheet item={item} date={date} onClose={() => setSheet(null)} />
      ) : null}
      {sheet === "hours" ? (
        <DayTimesSheet item={item} date={date} onClose={() => setSheet(null)} />
      ) : null}
    </Section>
  );
}
