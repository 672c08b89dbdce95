import { useState } from "react";
import { useText } from "@/i18n";
import Button from "./Button";

const PAGE_SIZE = 20;

/** The first few of a list, so that years of history do not slow a screen's opening. */
export default function CappedList({ items, initial, renderItem }) {
  const { t } = useText();
  const [shown, setShown] = useState(initial);
  return (
    <>
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown ? (
        <Button
          variant="plain"
          title={t("common.showMore", { hidden: items.length - shown })}
          onPress={() => setShown(shown + PAGE_SIZE)}
        />
      ) : null}
    </>
  );
}
