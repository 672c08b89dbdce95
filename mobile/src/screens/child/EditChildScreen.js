import { deleteChild } from "@family-planner/core";
import { router, useLocalSearchParams } from "expo-router";
import { Button, confirm, GoneScreen, Row } from "@/components/ui";
import { useFamilyData, useRecord } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { saveWithUndo } from "@/services/edits.service";
import { editedChildValues } from "./childEdits";
import ChildForm from "./ChildForm";

export default function EditChildScreen() {
  const { t } = useText();
  const { id } = useLocalSearchParams();
  const data = useFamilyData();
  const child = useRecord("children", id);
  const today = useToday();
  if (!child) return <GoneScreen title={t("child.edit")} />;

  const handleSave = (fields, leave) => {
    saveWithUndo([{ collection: "children", id, fields }], t("common.saved"));
    leave();
  };
  const handleDelete = async (leave) => {
    const confirmed = await confirm({
      title: t("child.remove.title", { name: child.name }),
      message: t("child.remove.message"),
      action: t("common.delete"),
    });
    if (!confirmed) return;
    leave();
    saveWithUndo(deleteChild(data, id), t("child.remove.done", { name: child.name }));
  };
  const renderExtras = (leave) => (
    <>
      {child.schoolCode ? (
        <Row
          icon="time"
          title={t("child.bell.title")}
          subtitle={t(child.bell ? "child.bell.confirmed" : "common.item.estimated")}
          onPress={() => router.push(`/child/bell?childId=${id}`)}
        />
      ) : null}
      <Button
        variant="danger"
        title={t("child.remove.button")}
        onPress={() => handleDelete(leave)}
      />
    </>
  );

  return (
    <ChildForm
      title={t("child.edit")}
      child={child}
      initialValues={editedChildValues(child, today)}
      renderExtras={renderExtras}
      onSave={handleSave}
    />
  );
}
