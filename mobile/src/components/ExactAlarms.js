import { useSyncExternalStore } from "react";

import { Banner, ButtonPair, Row } from "@/components/ui";
import { useRecords } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { createMemberValue } from "@/services/background/memberValue";
import { askForExactAlarms, needsExactAlarmGrant } from "@/services/exactAlarms";

const question = createMemberValue("notices/exactAlarms", { answered: false });

async function answer(isYes) {
  await question.load();
  await question.update({ answered: true });
  if (isYes) await askForExactAlarms();
}

/** For Today: asks once, when the family has a schedule to be told about. */
export function ExactAlarmQuestion() {
  const { t } = useText();
  const { answered } = useSyncExternalStore(question.subscribe, question.get);
  const hasSchedule = useRecords("events").length > 0;
  if (answered || !hasSchedule || !needsExactAlarmGrant()) return null;
  return (
    <Banner icon="alarm" title={t("notices.exact.title")} message={t("notices.exact.message")}>
      <ButtonPair
        quiet={{ title: t("notices.exact.later"), onPress: () => answer(false) }}
        main={{ title: t("notices.exact.allow"), onPress: () => answer(true) }}
      />
    </Banner>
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
      onPress={() => answer(true)}
    />
  );
}
