import { router } from "expo-router";
import { Button, EmptyState, Row, Screen } from "@/components/ui";
import { useMe, useRecords } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { refreshAll } from "@/services/sync.service";
import SchoolBadges from "./SchoolBadges";

const handleAdd = () => router.push("/child/add");

function schoolLine({ schoolName, grade, classNo }, t) {
  const parts = [
    schoolName ?? t("child.list.noSchool"),
    grade && t("child.grade", { grade }),
    classNo && t("child.classNo", { classNo: String(classNo).replace(/반$/, "") }),
  ];
  return parts.filter(Boolean).join(" · ");
}

export default function ChildListScreen() {
  const { t } = useText();
  const { isParent } = useMe();
  const children = useRecords("children");
  const addButton = <Button icon="add" title={t("child.add")} onPress={handleAdd} />;
  return (
    <Screen
      back
      title={t("child.list.title")}
      footer={isParent && children.length > 0 ? addButton : null}
      onRefresh={refreshAll}
    >
      {children.length === 0 ? (
        <EmptyState
          icon="happy"
          title={t("child.list.empty")}
          action={isParent ? t("child.add") : null}
          onPress={handleAdd}
        />
      ) : null}
      {children.map((child) => (
        <Row
          key={child.id}
          icon="happy"
          color={child.color}
          title={child.name}
          subtitle={schoolLine(child, t)}
          onPress={isParent ? () => router.push(`/child/${child.id}`) : undefined}
        >
          <SchoolBadges child={child} />
        </Row>
      ))}
    </Screen>
  );
}
