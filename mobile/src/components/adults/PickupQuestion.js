import { usuallyNeedsPickup } from "@family-planner/core";
import { useState } from "react";
import { Banner, Button, Chip, Chips, ignoreSecondTap } from "@/components/ui";
import { useMe, useRecords } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { saveWithUndo } from "@/services/edits.service";

/** Asks once, for all the children about whom no parent has said whether they must be fetched. */
export default function PickupQuestion() {
  const { t } = useText();
  const { isParent } = useMe();
  const children = useRecords("children").filter(({ needsPickup }) => needsPickup == null);
  const [answers, setAnswers] = useState({});
  if (!isParent || children.length === 0) return null;

  const answerFor = (child) => answers[child.id] ?? usuallyNeedsPickup(child);
  const handleSave = () => {
    ignoreSecondTap();
    const changes = children.map((child) => ({
      collection: "children",
      id: child.id,
      fields: { needsPickup: answerFor(child) },
    }));
    saveWithUndo(changes, t("common.saved"));
  };
  return (
    <Banner
      testID="pickup-question"
      icon="help-circle"
      title={t("overlap.pickupQuestion.title")}
      message={t("overlap.pickupQuestion.message")}
    >
      <Chips>
        {children.map((child) => (
          <Chip
            key={child.id}
            title={child.name}
            label={t("overlap.pickupQuestion.child", { name: child.name })}
            color={child.color}
            selected={answerFor(child)}
            onPress={() => setAnswers({ ...answers, [child.id]: !answerFor(child) })}
          />
        ))}
      </Chips>
      <Button
        title={t(`overlap.pickupQuestion.${children.some(answerFor) ? "these" : "none"}`)}
        onPress={handleSave}
      />
    </Banner>
  );
}
