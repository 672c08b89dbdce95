import { router, useLocalSearchParams } from "expo-router";
import { GoneScreen, Row } from "@/components/ui";
import { useRecord } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { saveWithUndo } from "@/services/edits.service";
import { editedChildValues } from "./childEdits";
import ChildForm from "./ChildForm";
import DeleteChildButton from "./DeleteChildButton";

export default function EditChildScreen() {
  const { t } = useText();
  const { id } = useLocalSearchParams();
  const child = useRecord("children", id);
  const today = useToday();
  if (!child) return <GoneScreen title={t("child.edit")} />;

  const handleSave = (fields, leave) => {
    saveWithUndo([{ collection: "children", id, fields }], t("common.saved"));
    leave();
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
      <DeleteChildButton child={child} leave={leave} />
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
