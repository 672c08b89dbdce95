import { isDate, koreanDate, parseDate, parseTime, toMinutes } from "@family-planner/core";
import { memo } from "react";
import { useText } from "@/i18n";
import PickerButton from "./PickerButton";
import TextField from "./TextField";

const AFTER_SCHOOL = "15:00";

/** Typed on the number pad, or chosen in the system's picker. */
function PickedField({ mode, tidy, pickerValue, label, ...props }) {
  const { t } = useText();
  return (
    <TextField
      label={label}
      tidy={tidy}
      inputMode="numeric"
      selectTextOnFocus
      renderAccessory={({ value, onChange }) => (
        <PickerButton
          mode={mode}
          label={t("common.pick", { label })}
          fill="transparent"
          value={pickerValue(tidy(value))}
          onChange={onChange}
        />
      )}
      {...props}
    />
  );
}

export const TimeField = memo(function TimeField(props) {
  const pickerValue = (time) => (toMinutes(time) < 1440 ? time : AFTER_SCHOOL);
  return (
    <PickedField
      mode="time"
      tidy={parseTime}
      pickerValue={pickerValue}
      placeholder="--:--"
      {...props}
    />
  );
});

export const DateField = memo(function DateField(props) {
  const pickerValue = (date) => (isDate(date) ? date : koreanDate(Date.now()));
  return (
    <PickedField
      mode="date"
      tidy={parseDate}
      pickerValue={pickerValue}
      placeholder="YYYY-MM-DD"
      {...props}
    />
  );
});
