import { formatDate, weekdayName, weekdayOf } from "@family-planner/core";
import { Row } from "@/components/ui";
import { useText } from "@/i18n";

const ICONS = {
  day: "today-outline",
  weekday: "calendar-number-outline",
  between: "calendar-outline",
  from: "arrow-forward",
  all: "repeat",
};

/** Which days of a repeating event an edit or a delete is for. */
export default function ScopeChoice({ date, scopes, onChoose }) {
  const { t, language } = useText();
  const words = {
    date: formatDate(date, language),
    weekday: weekdayName(weekdayOf(date), language, "long"),
  };
  return scopes.map((scope) => (
    <Row
      key={scope}
      icon={ICONS[scope]}
      title={t(`event.scope.${scope}`, words)}
      subtitle={t(`event.scopeHint.${scope}`, words)}
      onPress={() => onChoose(scope)}
    />
  ));
}
