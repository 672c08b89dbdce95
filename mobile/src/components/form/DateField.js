import { isDate, koreanDate, parseDate } from "@family-planner/core";
import { memo } from "react";
import { useText } from "@/i18n";
import PickerButton from "./PickerButton";
import TextField from "./TextField";

/** Typed on the number pad, or chosen in the system's picker. */
export default memo(function DateField({ label, ...props }) {
  const { t } = useText();
  return (
    <TextField
      label={label}
      tidy={parseDate}
      placeholder="YYYY-MM-DD"
      inputMode="numeric"
      selectTextOnFocus
      renderAccessory={({ value, onChange }) => (
        <PickerButton
          mode="date"
          label={t("common.pick", { label })}
          fill="transparent"
          value={isDate(parseDate(value)) ? parseDate(value) : koreanDate(Date.now())}
          onChange={onChange}
        />
      )}
      {...props}
    />
  );
});
