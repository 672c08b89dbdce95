import { academiesOnlyAttendedBy, deleteChild, leaveAcademy } from "@family-planner/core";
import { useState } from "react";
import { SwitchRow } from "@/components/form";
import { Button, confirm, Sheet, Text } from "@/components/ui";
import { useFamilyData } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { saveWithUndo } from "@/services/edits.service";

function AcademiesSheet({ question, academies, onDelete, onClose }) {
  const { t } = useText();
  const [isKept, setIsKept] = useState({});
  return (
    <Sheet title={question.title} onClose={onClose}>
      <Text>{question.message}</Text>
      {academies.map(({ id, name }) => (
        <SwitchRow
          key={id}
          label={t("child.remove.leave", { name })}
          hint={t("child.remove.leaveHint")}
          value={!isKept[id]}
          onChange={(leaves) => setIsKept({ ...isKept, [id]: !leaves })}
        />
      ))}
      <Button
        variant="danger"
        title={question.action}
        onPress={() => onDelete(academies.filter(({ id }) => !isKept[id]))}
      />
    </Sheet>
  );
}

/** An academy that only this child attends would go on billing, so leaving it is offered. */
export default function DeleteChildButton({ child: { id, name }, leave }) {
  const { t } = useText();
  const data = useFamilyData();
  const today = useToday();
  const [asking, setAsking] = useState(false);
  const ownAcademies = () => academiesOnlyAttendedBy(data, id, today);
  const question = {
    title: t("child.remove.title", { name }),
    message: t("child.remove.message"),
    action: t("common.delete"),
  };

  const handleDelete = (left) => {
    setAsking(false);
    leave();
    saveWithUndo(
      [...left.flatMap((academy) => leaveAcademy(data, academy, today)), ...deleteChild(data, id)],
      t("child.remove.done", { name }),
    );
  };
  const handlePress = async () => {
    if (ownAcademies().length > 0) setAsking(true);
    else if (await confirm(question)) handleDelete([]);
  };

  return (
    <>
      <Button variant="danger" title={t("child.remove.button")} onPress={handlePress} />
      {asking ? (
        <AcademiesSheet
          question={question}
          academies={ownAcademies()}
          onDelete={handleDelete}
          onClose={() => setAsking(false)}
        />
      ) : null}
    </>
  );
}
