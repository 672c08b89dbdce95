// What Save asks before it edits an event, one question after another in one sheet.
import {
  editEffects,
  editScopes,
  field,
  findRecord,
  formatDate,
  weekdayName,
  weekdayQuestion,
} from "@family-planner/core";
import * as z from "zod";
import { ChoiceField, DateField, useCheckedForm } from "@/components/form";
import { mondayFirst } from "@/components/schedule/scheduleText";
import { Banner, Button, Sheet, Text } from "@/components/ui";
import { useRecords } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import ScopeChoice from "./ScopeChoice";

const spanSchema = z
  .object({ from: field.date, to: field.date })
  .check(field.rule("to", "endsBeforeStart", ({ from, to }) => from <= to));

function Dates({ edit, onAnswer }) {
  const { t } = useText();
  const { control, handleSubmit } = useCheckedForm(spanSchema, { from: edit.date, to: "" });
  return (
    <>
      <DateField control={control} name="from" label={t("event.between.from")} />
      <DateField
        control={control}
        name="to"
        label={t("event.between.to")}
        hint={t("event.scopeHint.between")}
      />
      <Button title={t("event.apply")} onPress={handleSubmit((dates) => onAnswer(dates))} />
    </>
  );
}

const pairsSchema = z.object({ pairs: field.byWeekday(z.int()) });

function Pairs({ removed, added, pairs, onAnswer }) {
  const { t, language } = useText();
  const { control, handleSubmit } = useCheckedForm(pairsSchema, { pairs });
  const named = (weekday) => ({ weekday: weekdayName(weekday, language, "long") });
  const options = [
    ...mondayFirst(removed).map((value) => ({ value, title: named(value).weekday })),
    { value: null, title: t("event.pairs.none") },
  ];
  return (
    <>
      <Text>{t("event.pairs.why")}</Text>
      {mondayFirst(added).map((weekday) => (
        <ChoiceField
          key={weekday}
          control={control}
          name={`pairs.${weekday}`}
          label={t("event.pairs.replaces", named(weekday))}
          options={options}
        />
      ))}
      <Button title={t("event.apply")} onPress={handleSubmit((answer) => onAnswer(answer))} />
    </>
  );
}

function Effects({ effects, onAnswer }) {
  const { t, language } = useText();
  const members = useRecords("members");
  return (
    <>
      {effects.map(({ type, ride, date, driverMemberId }, index) => (
        <Banner
          key={index}
          tone="warning"
          title={t(`event.effect.${type}`, {
            title: ride.title,
            name: findRecord(members, driverMemberId)?.displayName ?? t("event.nobody"),
          })}
          message={t("event.effect.first", { date: formatDate(date, language) })}
        />
      ))}
      <Button title={t("event.effect.accept")} onPress={() => onAnswer({ accepted: true })} />
    </>
  );
}

const Scope = ({ edit, scopes, onAnswer }) => (
  <ScopeChoice date={edit.date} scopes={scopes} onChoose={(scope) => onAnswer({ scope })} />
);

/** What `edit` (as for `editEvent`) still leaves open, or null once it can be saved. */
export function nextQuestion(data, planner, edit) {
  if (!edit.scope) {
    return { name: "scope", Body: Scope, scopes: editScopes(edit.item.event, edit.fields) };
  }
  if (edit.scope === "between" && !edit.to) return { name: "dates", Body: Dates };
  const pairing = !edit.pairs && weekdayQuestion(data, edit);
  if (pairing) return { name: "pairs", Body: Pairs, ...pairing };
  const effects = edit.accepted ? [] : editEffects(data, planner, edit);
  return effects.length > 0 ? { name: "effects", Body: Effects, effects } : null;
}

export function QuestionSheet({ question: { name, Body, ...question }, onClose, ...props }) {
  const { t } = useText();
  return (
    <Sheet title={t(`event.question.${name}`)} onClose={onClose}>
      <Body {...question} {...props} />
    </Sheet>
  );
}
