import { doubtAbout, meantTime, parseTime, toMinutes } from "@family-planner/core";
import { memo, useEffect, useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { Chip, Text } from "@/components/ui";
import { useText } from "@/i18n";
import { colors } from "@/theme";
import Field from "./Field";
import PickerButton from "./PickerButton";
import { Input } from "./TextField";

const AFTER_SCHOOL = "15:00";
const NOON = "12:00";

function Doubt({ why, offer, onAccept }) {
  const { t } = useText();
  return (
    <>
      <Text variant="caption" color={colors.warning} aria-live="polite">
        {t(`form.doubt.${why}`)}
      </Text>
      <Chip quiet title={t("form.useTime", { time: offer })} onPress={() => onAccept(offer)} />
    </>
  );
}

/**
 * The box shows what is being typed, while the form already holds the time that it means, since
 * Save does not leave the field. An end names its start field in `after`. A `morning` time is
 * not doubted for being one. `literal` is for times that may be before dawn, such as an alarm.
 */
export default memo(function TimeField({
  control,
  name,
  label,
  hint,
  after,
  literal,
  morning,
  ...props
}) {
  const { t } = useText();
  const { field, fieldState } = useController({ control, name });
  const { ref, onChange, onBlur } = field;
  const value = field.value ?? "";
  const watched = useWatch({ control, name: after ?? name });
  const start = after && watched;
  const [entry, setEntry] = useState(null);
  const read = (text) => (literal ? parseTime(text) : meantTime(text, start));
  const isTyped = entry?.readings.includes(value);
  const typed = isTyped ? entry.typed : value;

  const handleType = (text) => {
    setEntry({ typed: text, readings: [parseTime(text), meantTime(text, NOON)], typing: true });
    onChange(read(text));
  };
  // "7" to "9" is the evening once the start has become 19:00.
  useEffect(() => {
    if (isTyped && read(typed) !== value) onChange(read(typed));
  });
  const handleBlur = () => {
    setEntry(entry && { ...entry, typing: false });
    onBlur();
  };
  const handlePick = (time) => {
    setEntry(null);
    onChange(time);
  };

  const shown = entry?.typing ? typed : value;
  const doubt = doubtAbout(value, typed);
  const isStart = !literal && !after;
  const isRaised = { midnight: true, dawn: isStart, evening: isStart && !morning }[doubt?.why];
  return (
    <Field
      label={label}
      aside={parseTime(shown) === value ? null : t("form.readAs", { time: value })}
      hint={hint}
      error={isRaised && doubt.why === "midnight" ? undefined : fieldState.error}
    >
      <Input
        ref={ref}
        label={label}
        invalid={fieldState.invalid}
        value={shown}
        placeholder="--:--"
        inputMode="numeric"
        selectTextOnFocus
        onChangeText={handleType}
        onBlur={handleBlur}
        accessory={
          <PickerButton
            mode="time"
            label={t("common.pick", { label })}
            fill="transparent"
            value={toMinutes(value) < 1440 ? value : AFTER_SCHOOL}
            onChange={handlePick}
          />
        }
        {...props}
      />
      {isRaised ? <Doubt {...doubt} onAccept={handlePick} /> : null}
    </Field>
  );
});
