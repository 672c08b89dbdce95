import { needsNewClass, recordSchemas, schoolYearOf } from "@family-planner/core";
import { memo, useState } from "react";
import { useWatch } from "react-hook-form";
import {
  ChoiceField,
  ColorField,
  Field,
  SwitchRow,
  TextField,
  useCheckedForm,
  useLeaveGuard,
} from "@/components/form";
import { Banner, Button, IconButton, Row, Screen } from "@/components/ui";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { fieldsToSave, losesHours, needsPickupOf, schoolFields, topGrade } from "./childEdits";
import SchoolBadges, { useSchoolStatus } from "./SchoolBadges";
import SchoolSearch from "./SchoolSearch";

const ClassFields = memo(function ClassFields({ control, schoolKind, departments }) {
  const { t } = useText();
  const year = schoolYearOf(useToday());
  const grades = Array.from({ length: topGrade(schoolKind) }, (_, index) => ({
    value: index + 1,
    title: String(index + 1),
    label: t("child.grade", { grade: index + 1 }),
  }));
  return (
    <>
      <ChoiceField
        control={control}
        name="grade"
        label={t("child.form.grade")}
        hint={t("child.form.gradeHint", { year, next: year + 1 })}
        options={grades}
      />
      <TextField
        control={control}
        name="classNo"
        label={t("child.form.classNo")}
        placeholder={t("child.form.classPlaceholder")}
      />
      {departments ? (
        <ChoiceField
          control={control}
          name="department"
          label={t("child.form.department")}
          hint={t("child.form.departmentHint")}
          options={departments.map((value) => ({ value, title: value }))}
        />
      ) : null}
    </>
  );
});

/**
 * Adds a child, or edits `child`. `onSave(fields, leave)` gets only the fields that changed, and
 * `renderExtras(leave)` adds to the end of the form.
 */
export default function ChildForm({ title, child, initialValues, onSave, renderExtras }) {
  const { t } = useText();
  const today = useToday();
  const [search, setSearch] = useState({ typed: "", unchosen: false });
  const form = useCheckedForm(recordSchemas.children, initialValues);
  const { control, formState, handleSubmit, setValue } = form;
  const values = useWatch({ control });
  const leave = useLeaveGuard(formState.isDirty || search.typed !== "");
  const status = useSchoolStatus(child?.id);
  const isSavedSchool = Boolean(child) && child.schoolCode === values.schoolCode;

  const handleSchool = (school) => {
    const fields = schoolFields(school);
    if (values.grade > topGrade(fields.schoolKind)) fields.grade = null;
    for (const [name, value] of Object.entries(fields))
      setValue(name, value, { shouldDirty: true });
    setSearch({ typed: "", unchosen: false });
  };
  const handleSave = handleSubmit((checked) => {
    if (search.typed.trim()) setSearch({ ...search, unchosen: true });
    else onSave(fieldsToSave(child, checked, today), leave);
  });

  return (
    <Screen back title={title} footer={<Button title={t("common.save")} onPress={handleSave} />}>
      {child && needsNewClass(child, today) ? (
        <Banner icon="school" title={t("child.newYear.form")} />
      ) : null}
      <TextField control={control} name="name" label={t("child.form.name")} />
      {values.schoolCode ? (
        <Field label={t("child.form.school")}>
          <Row
            icon="school"
            title={values.schoolName ?? values.schoolCode}
            subtitle={values.schoolAddress}
            right={
              <IconButton
                icon="close"
                label={t("child.form.changeSchool")}
                onPress={() => handleSchool(null)}
              />
            }
          >
            {isSavedSchool ? <SchoolBadges child={child} /> : null}
          </Row>
        </Field>
      ) : (
        <SchoolSearch
          {...search}
          onType={(typed) => setSearch({ typed, unchosen: false })}
          onChoose={handleSchool}
        />
      )}
      <ClassFields
        control={control}
        schoolKind={values.schoolKind}
        departments={isSavedSchool && status?.departments}
      />
      {child && losesHours(child, values) ? (
        <Banner tone="warning" title={t("child.form.losesHours")} />
      ) : null}
      <SwitchRow
        label={t("child.form.needsPickup")}
        hint={t("child.form.needsPickupHint")}
        value={needsPickupOf(child, values)}
        onChange={(needs) => setValue("needsPickup", needs, { shouldDirty: true })}
      />
      <ColorField control={control} name="color" label={t("child.form.color")} />
      {renderExtras?.(leave)}
    </Screen>
  );
}
