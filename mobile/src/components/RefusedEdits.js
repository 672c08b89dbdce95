import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { Banner, Button, Row, Sheet } from "@/components/ui";
import { useText } from "@/i18n";
import { explainRefusal } from "@/services/api";
import { refusalsDismissed } from "@/store/slices/outbox";
import { colors } from "@/theme";

function useDescription({ collection, id, fields }) {
  const { t } = useText();
  const stored = useSelector((state) => state.copy.collections[collection]?.[id]?.record);
  const { title, name, displayName, date, periodMonth } = { ...stored, ...fields };
  const detail = title || name || displayName || date || periodMonth;
  return [t(`sync.collections.${collection}`), detail].filter(Boolean).join(" · ");
}

function RefusedRow({ change }) {
  const { language } = useText();
  return (
    <Row
      icon="close-circle"
      color={colors.danger}
      title={useDescription(change)}
      subtitle={explainRefusal(change.error, language)}
    />
  );
}

/** Stays until dismissed, since the edit may have been made hours before the server saw it. */
export default function RefusedEdits() {
  const { t, language } = useText();
  const dispatch = useDispatch();
  const refused = useSelector((state) => state.outbox.refused);
  const [open, setOpen] = useState(false);
  if (refused.length === 0) return null;

  const title = t("sync.refused", { refused: refused.length });
  const handleDismiss = () => {
    setOpen(false);
    dispatch(refusalsDismissed());
  };
  return (
    <>
      <Banner
        tone="danger"
        testID="refused-edits"
        title={title}
        message={explainRefusal(refused[0].error, language)}
        action={t("sync.view")}
        onPress={() => setOpen(true)}
      />
      {open ? (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {refused.map((change) => (
            <RefusedRow key={change.changeId} change={change} />
          ))}
          <Button title={t("sync.dismiss")} onPress={handleDismiss} />
        </Sheet>
      ) : null}
    </>
  );
}
