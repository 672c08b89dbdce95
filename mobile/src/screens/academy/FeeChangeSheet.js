import { formatWon } from "@family-planner/core";
import { Row, Sheet } from "@/components/ui";
import { useText } from "@/i18n";

const CHOICES = [
  { name: "keep", icon: "arrow-forward", correction: false },
  { name: "correct", icon: "create-outline", correction: true },
];

/** Asks whether a new fee is a rise from now on, or corrects what is overdue as well. */
export default function FeeChangeSheet({ fee, onChoose, onClose }) {
  const { t, language } = useText();
  return (
    <Sheet title={t("academy.feeChange.title")} onClose={onClose}>
      {CHOICES.map(({ name, icon, correction }) => (
        <Row
          key={name}
          icon={icon}
          title={t(`academy.feeChange.${name}`)}
          subtitle={t(`academy.feeChange.${name}Hint`, { fee: formatWon(fee, language) })}
          onPress={() => onChoose(correction)}
        />
      ))}
    </Sheet>
  );
}
