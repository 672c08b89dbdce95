import { answerHoliday, formatDate, holidayName, holidayQuestion } from "@family-planner/core";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { datesText } from "@/components/adults/adultText";
import { Banner, Button, ButtonPair, Chip, Sheet, Text } from "@/components/ui";
import { useFamilyData, useMe, usePlanner } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { saveWithUndo } from "@/services/edits.service";
import { space } from "@/theme";

function AnswerSheet({ title, academies, onClose }) {
  const { t, language } = useText();
  const [closedById, setClosedById] = useState({});
  const answered = academies.filter(({ academy }) => academy.id in closedById);
  const closeAll = () =>
    setClosedById(Object.fromEntries(academies.map(({ academy }) => [academy.id, true])));
  const answering = (always) => ({
    title: t(always ? "classes.holiday.always" : "classes.holiday.thisTime"),
    disabled: answered.length === 0,
    onPress() {
      onClose();
      saveWithUndo(
        answered.flatMap((asked) =>
          answerHoliday(asked, { closed: closedById[asked.academy.id], always }),
        ),
        t("common.saved"),
      );
    },
  });
  const datesOf = (classes) =>
    [...new Set(classes.map(({ date }) => formatDate(date, language)))].join(", ");

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <ButtonPair
          quiet={{ ...answering(true), variant: "secondary" }}
          main={{ ...answering(false), variant: "primary" }}
        />
      }
    >
      {academies.length > 1 ? (
        <Button variant="secondary" title={t("classes.holiday.allClosed")} onPress={closeAll} />
      ) : null}
      {academies.map(({ academy: { id, name }, classes }) => (
        <View key={id} role="group" aria-label={name} style={styles.academy}>
          <View style={styles.name}>
            <Text variant="heading">{name}</Text>
            <Text variant="caption">{datesOf(classes)}</Text>
          </View>
          {[true, false].map((closed) => (
            <Chip
              key={String(closed)}
              title={t(closed ? "classes.holiday.closed" : "classes.holiday.open")}
              selected={closedById[id] === closed}
              onPress={() => setClosedById({ ...closedById, [id]: closed })}
            />
          ))}
        </View>
      ))}
      <Text variant="caption">{t("classes.holiday.unanswered")}</Text>
    </Sheet>
  );
}

/** In the week before a public holiday, asks which academies close. */
export default function HolidayQuestion({ today }) {
  const { t, language } = useText();
  const { isParent } = useMe();
  const data = useFamilyData();
  const planner = usePlanner();
  const [answering, setAnswering] = useState(false);
  const question = useMemo(
    () => isParent && holidayQuestion(data, planner, today),
    [isParent, data, planner, today],
  );
  if (!question) return null;

  const [date] = question.dates;
  const title = t("classes.holiday.question", { holiday: holidayName(date, language) });
  return (
    <>
      <Banner
        testID="holiday-question"
        icon="flag"
        title={title}
        message={t("classes.holiday.touches", {
          date: datesText({ from: date, to: question.dates.at(-1) }, language),
          first: question.academies[0].academy.name,
          others: question.academies.length - 1,
          context: question.academies.length > 1 ? "several" : undefined,
        })}
        action={t("classes.holiday.answer")}
        onPress={() => setAnswering(true)}
      />
      {answering ? (
        <AnswerSheet
          title={title}
          academies={question.academies}
          onClose={() => setAnswering(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  academy: { flexDirection: "row", alignItems: "center", gap: 6, paddingVertical: space.xs },
  name: { flex: 1 },
});
