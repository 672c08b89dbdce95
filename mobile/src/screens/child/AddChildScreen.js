import { LIMITS } from "@family-planner/core";
import { router } from "expo-router";
import { useState } from "react";
import { EmptyState, goBack, Screen } from "@/components/ui";
import { useRecords } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { newId, saveChanges } from "@/services/edits.service";
import { newChildValues } from "./childEdits";
import ChildForm from "./ChildForm";

const goToToday = () => router.dismissTo("/");

export default function AddChildScreen() {
  const { t } = useText();
  const [siblings] = useState(useRecords("children"));

  const handleSave = (fields, leave) => {
    saveChanges([{ collection: "children", id: newId(), fields }]);
    leave(siblings.length === 0 ? goToToday : goBack);
  };

  return siblings.length < LIMITS.children ? (
    <ChildForm
      title={t("child.add")}
      initialValues={newChildValues(siblings)}
      onSave={handleSave}
    />
  ) : (
    <Screen back title={t("child.add")}>
      <EmptyState icon="people" title={t("child.form.limit", { limit: LIMITS.children })} />
    </Screen>
  );
}
