import {
  formatDate,
  leaveAcademy,
  leaveDateSchema,
  makeupsRemovedBy,
  rejoinAcademy,
} from "@family-planner/core";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { DateField, useCheckedForm } from "@/components/form";
import { Banner, Button, Sheet, Text } from "@/components/ui";
import { useFamilyData } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { saveWithUndo } from "@/services/edits.service";

function LeaveSheet({ academy, onClose }) {
  const { t, language } = useText();
  const data = useFamilyData();
  const { control, handleSubmit } = useCheckedForm(leaveDateSchema, { date: useToday() });
  const typed = leaveDateSchema.safeParse(useWatch({ control })).data;
  const makeups = typed ? makeupsRemovedBy(data, leaveAcademy(data, academy, typed.date)) : [];
  const describe = ({ title, date, startsOn }) =>
    `${title} ${formatDate(date ?? startsOn, language)}`;
  const handleLeave = ({ date }) => {
    saveWithUndo(
      leaveAcademy(data, academy, date),
      t("academy.leave.toast", { name: academy.name }),
    );
    onClose();
  };
  return (
    <Sheet title={t("academy.leave.action")} onClose={onClose}>
      <Text>{t("academy.leave.explain")}</Text>
      <DateField control={control} name="date" label={t("academy.leave.date")} />
      {makeups.length > 0 ? (
        <Banner
          tone="warning"
          title={t("academy.leave.makeups")}
          message={makeups.map(describe).join(", ")}
        />
      ) : null}
      <Button
        variant="danger"
        title={t("academy.leave.confirm")}
        onPress={handleSubmit(handleLeave)}
      />
    </Sheet>
  );
}

/** Ends an academy's classes, rides, dues and fence from a date, keeping its past. */
export default function LeaveAcademy({ academy }) {
  const { t, language } = useText();
  const data = useFamilyData();
  const today = useToday();
  const [asking, setAsking] = useState(false);

  if (academy.leftOn) {
    const handleRejoin = () =>
      saveWithUndo(rejoinAcademy(data, academy, today), t("academy.leave.rejoinedToast"));
    return (
      <Banner
        tone="neutral"
        title={t("academy.leave.left", { date: formatDate(academy.leftOn, language, "full") })}
      >
        <Button variant="plain" title={t("academy.leave.rejoin")} onPress={handleRejoin} />
      </Banner>
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="exit-outline"
        title={t("academy.leave.action")}
        onPress={() => setAsking(true)}
      />
      {asking ? <LeaveSheet academy={academy} onClose={() => setAsking(false)} /> : null}
    </>
  );
}
