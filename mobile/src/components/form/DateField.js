import { addDays, formatDate, isDate, meantDate } from "@family-planner/core";
import { memo, useState } from "react";
import { useController } from "react-hook-form";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import Field from "./Field";
import PickerButton from "./PickerButton";
import { Input } from "./TextField";

const RECENT_DAYS = 60;

/**
 * Typed on the number pad, or chosen in the system's picker. Without a year it is a recent or a
 * coming date, and with `upcoming` only a coming one. The label repeats it with its weekday.
 */
export default memo(function DateField({ control, name, label, hint, upcoming }) {
  const { t, language } = useText();
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const { ref, onChange, onBlur } = field;
  const value = field.value ?? "";
  const [typed, setTyped] = useState(null);
  const read = (text) => meantDate(text, upcoming ? today : addDays(today, -RECENT_DAYS));
  const style = value.startsWith(today.slice(0, 4)) ? "short" : "full";

  return (
    <Field
      label={label}
      aside={isDate(value) ? formatDate(value, language, style) : null}
      hint={hint}
      error={fieldState.error}
    >
      <Input
        ref={ref}
        label={label}
        invalid={fieldState.invalid}
        value={typed && read(typed) === value ? typed : value}
        placeholder={t("form.dateExample")}
        inputMode="numeric"
        selectTextOnFocus
        onChangeText={(text) => {
          setTyped(text);
          onChange(read(text));
        }}
        onBlur={() => {
          setTyped(null);
          onBlur();
        }}
        accessory={
          <PickerButton
            mode="date"
            label={t("common.pick", { label })}
            fill="transparent"
            value={isDate(value) ? value : today}
            onChange={onChange}
          />
        }
      />
    </Field>
  );
});
