import { formatDate } from "@family-planner/core";
import { Row, Sheet } from "@/components/ui";
import { useText } from "@/i18n";

const ICONS = { day: "today-outline", from: "arrow-forward", all: "repeat" };

/** Asks which days of a repeating event an edit or a delete is for. */
export default function ScopeSheet({ title, date, scopes, onChoose, onClose }) {
  const { t, language } = useText();
  return (
    <Sheet title={title} onClose={onClose}>
      {scopes.map((scope) => (
        <Row
          key={scope}
          icon={ICONS[scope]}
          title={t(`event.scope.${scope}`)}
          subtitle={t(`event.scopeHint.${scope}`, { date: formatDate(date, language) })}
          onPress={() => onChoose(scope)}
        />
      ))}
    </Sheet>
  );
}
