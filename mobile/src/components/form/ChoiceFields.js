import { RECORD_COLORS, weekdayName } from "@family-planner/core";
import { memo } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Chip, Chips, Icon, Touchable } from "@/components/ui";
import { useText } from "@/i18n";
import { colors, TOUCH_SIZE } from "@/theme";
import Field from "./Field";

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

const toggled = (values, value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

/**
 * Chips for `options: [{ value, title, color }]`. With `multiple` the value is a list, and with
 * `scroll` the chips keep to one line. `onChosen` hears each new value.
 */
export const ChoiceField = memo(function ChoiceField({
  control,
  name,
  label,
  hint,
  options,
  multiple,
  onChosen,
  scroll,
}) {
  const { t } = useText();
  const { field, fieldState } = useController({ control, name });
  const error =
    fieldState.error?.message === "required" ? { message: t("form.choose") } : fieldState.error;
  const chosen = multiple ? (field.value ?? []) : [field.value ?? null];
  const handlePress = (value) => {
    const next = multiple ? toggled(chosen, value) : value;
    field.onChange(next);
    onChosen?.(next);
  };
  return (
    <Field label={label} hint={hint} error={error}>
      <View role="group" aria-label={label}>
        <Chips scroll={scroll}>
          {options.map(({ value, ...chip }) => (
            <Chip
              key={String(value)}
              selected={chosen.includes(value)}
              onPress={() => handlePress(value)}
              {...chip}
            />
          ))}
        </Chips>
      </View>
    </Field>
  );
});

/** `among` limits the choice. */
export const WeekdaysField = memo(function WeekdaysField({ among, ...props }) {
  const { language } = useText();
  const options = MONDAY_FIRST.map((value) => ({
    value,
    title: weekdayName(value, language),
    label: weekdayName(value, language, "long"),
    disabled: Boolean(among) && !among.includes(value),
    style: styles.weekday,
  }));
  return <ChoiceField multiple options={options} {...props} />;
});

export const ColorField = memo(function ColorField({ control, name, label }) {
  const { t } = useText();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error}>
      <View role="radiogroup" aria-label={label}>
        <Chips>
          {RECORD_COLORS.map((color, index) => (
            <Touchable
              key={color}
              role="radio"
              aria-checked={field.value === color}
              label={t("common.color", { number: index + 1 })}
              style={[styles.swatch, { backgroundColor: color }]}
              onPress={() => field.onChange(color)}
            >
              {field.value === color ? (
                <Icon name="checkmark" size={24} color={colors.onSolid} />
              ) : null}
            </Touchable>
          ))}
        </Chips>
      </View>
    </Field>
  );
});

const styles = StyleSheet.create({
  // All seven stay on one line, even on the narrowest phone.
  weekday: { flexGrow: 1, flexBasis: 0, minWidth: 0, marginHorizontal: -2, paddingHorizontal: 0 },
  swatch: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
