import { recordSchemas } from "@family-planner/core";

import { TextField, useCheckedForm, useLeaveGuard } from "@/components/form";
import { Button, showToast } from "@/components/ui";
import { useText } from "@/i18n";
import { saveChanges } from "@/services/edits.service";

/** Edits the one field that a member may write on the family or on themselves. */
export default function RenameForm({ collection, record, name, ...fieldProps }) {
  const { t } = useText();
  const form = useCheckedForm(recordSchemas[collection], { [name]: record[name] });
  const { isDirty } = form.formState;
  useLeaveGuard(isDirty);

  const handleSave = form.handleSubmit((values, fields) => {
    saveChanges([{ collection, id: record.id, fields }]);
    form.reset(values);
    showToast(t("common.saved"));
  });
  return (
    <>
      <TextField control={form.control} name={name} onSubmitEditing={handleSave} {...fieldProps} />
      {isDirty ? <Button title={t("common.save")} onPress={handleSave} /> : null}
    </>
  );
}
