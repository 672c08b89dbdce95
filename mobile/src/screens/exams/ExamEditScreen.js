import { recordSchemas, removeRecord } from "@family-planner/core";
import { useLocalSearchParams } from "expo-router";
import NoChildren from "@/components/NoChildren";
import {
  ChoiceField,
  DateField,
  TextField,
  useCheckedForm,
  useLeaveGuard,
} from "@/components/form";
import { Button, GoneScreen, Screen } from "@/components/ui";
import { useRecord, useRecords } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { newId, saveWithUndo } from "@/services/edits.service";

function ExamForm({ exam, title, childOptions }) {
  const { t } = useText();
  const { control, handleSubmit, formState } = useCheckedForm(recordSchemas.exams, {
    childId: exam?.childId ?? childOptions[0].value,
    title: exam?.title ?? "",
    date: exam?.date ?? "",
  });
  const leave = useLeaveGuard(formState.isDirty);

  const handleSave = (_values, fields) => {
    saveWithUndo([{ collection: "exams", id: exam?.id ?? newId(), fields }], t("common.saved"));
    leave();
  };
  const handleDelete = () => {
    leave();
    saveWithUndo([removeRecord("exams", exam.id)], t("exams.deleted"));
  };

  return (
    <Screen
      back
      title={title}
      footer={<Button title={t("common.save")} onPress={handleSubmit(handleSave)} />}
    >
      <ChoiceField
        control={control}
        name="childId"
        label={t("common.child")}
        options={childOptions}
      />
      <TextField
        control={control}
        name="title"
        label={t("exams.name")}
        placeholder={t("exams.example")}
      />
      <DateField
        control={control}
        name="date"
        label={t("common.date")}
        hint={t("exams.reminders")}
      />
      {exam ? <Button variant="danger" title={t("common.delete")} onPress={handleDelete} /> : null}
    </Screen>
  );
}

export default function ExamEditScreen() {
  const { t } = useText();
  const { id } = useLocalSearchParams();
  const exam = useRecord("exams", id);
  const children = useRecords("children");
  const title = t(id ? "exams.edit" : "exams.add");
  if (id && !exam) return <GoneScreen title={title} />;
  if (children.length === 0) {
    return (
      <Screen back title={title}>
        <NoChildren />
      </Screen>
    );
  }
  const options = children.map(({ id: value, name, color }) => ({ value, title: name, color }));
  return <ExamForm exam={exam} title={title} childOptions={options} />;
}
