import { Row } from "@/components/ui";
import { useRecords } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { askForExactAlarms, needsExactAlarmGrant } from "@/services/exactAlarms";
import createOneTimeQuestion from "./createOneTimeQuestion";

const { Question, markAnswered } = createOneTimeQuestion("notices/exactAlarms");

/** For Today: asks once, when the family has a schedule to be told about. */
export function ExactAlarmQuestion() {
  const { t } = useText();
  const hasSchedule = useRecords("events").length > 0;
  if (!hasSchedule || !needsExactAlarmGrant()) return null;
  return (
    <Question
      icon="alarm"
      title={t("notices.exact.title")}
      message={t("notices.exact.message")}
      no={{ title: t("notices.exact.later") }}
      yes={{ title: t("notices.exact.allow"), onPress: askForExactAlarms }}
    />
  );
}

/** For Settings. It stays, since the app cannot see whether the switch is on. */
export function ExactAlarmRow() {
  const { t } = useText();
  if (!needsExactAlarmGrant()) return null;
  return (
    <Row
      icon="alarm"
      title={t("notices.exact.title")}
      subtitle={t("notices.exact.message")}
      onPress={() => markAnswered().then(askForExactAlarms)}
    />
  );
}
