import { countdownLabel, examCountdown, findRecord, formatDate } from "@family-planner/core";
import { router } from "expo-router";
import NoChildren from "@/components/NoChildren";
import { CappedList, EmptyState, IconButton, Row, Screen, Text } from "@/components/ui";
import { useRecords } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { refreshAll } from "@/services/sync.service";
import { colors } from "@/theme";

const handleAdd = () => router.push("/exam/add");

function ExamRow({ exam, child }) {
  const { language } = useText();
  const isPast = exam.daysLeft < 0;
  return (
    <Row
      testID="exam"
      icon="create"
      color={isPast ? colors.textMuted : child.color}
      title={exam.title}
      subtitle={`${child.name} · ${formatDate(exam.date, language, "full")}`}
      onPress={() => router.push({ pathname: "/exam/[id]", params: { id: exam.id } })}
      right={
        <Text variant="title" color={isPast ? colors.textMuted : colors.primary}>
          {countdownLabel(exam.daysLeft)}
        </Text>
      }
    />
  );
}

export default function ExamsScreen() {
  const { t } = useText();
  const children = useRecords("children");
  const childOf = (exam) => findRecord(children, exam.childId);
  const exams = examCountdown(useRecords("exams").filter(childOf), useToday());
  const renderExam = (exam) => <ExamRow key={exam.id} exam={exam} child={childOf(exam)} />;

  if (children.length === 0) {
    return (
      <Screen back title={t("exams.title")}>
        <NoChildren />
      </Screen>
    );
  }
  return (
    <Screen
      back
      title={t("exams.title")}
      onRefresh={refreshAll}
      actions={<IconButton icon="add" label={t("exams.add")} onPress={handleAdd} />}
    >
      {exams.length === 0 ? (
        <EmptyState
          icon="create-outline"
          title={t("exams.empty.title")}
          message={t("exams.empty.message")}
          action={t("exams.empty.action")}
          onPress={handleAdd}
        />
      ) : null}
      <CappedList items={exams} initial={12} renderItem={renderExam} />
    </Screen>
  );
}
