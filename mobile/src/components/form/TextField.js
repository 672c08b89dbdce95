import { memo, useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, radius, space } from "@/theme";
import Field from "./Field";

/** A text box outside any form, such as a search box. */
export function Input({ label, invalid, accessory, onBlur, ...props }) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={1.6}
        style={styles.input}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        {...props}
      />
      {accessory}
    </View>
  );
}

/**
 * `tidy` rewrites the text when the field is left, and `accessory` is a button
 * inside the box. Other props go to TextInput.
 */
export default memo(function TextField({ control, name, label, hint, tidy, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const handleBlur = () => {
    if (tidy && value && tidy(value) !== value) onChange(tidy(value));
    onBlur();
  };
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <Input
        ref={ref}
        label={label}
        invalid={fieldState.invalid}
        value={String(value ?? "")}
        onChangeText={onChange}
        onBlur={handleBlur}
        {...props}
      />
    </Field>
  );
});

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The ring goes round the whole box, its button included.
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.alert, outlineColor: colors.alert },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    outlineStyle: "solid",
    outlineWidth: 0,
    fontSize: 16,
    color: colors.text,
  },
});
