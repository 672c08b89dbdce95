export * from "./ChoiceFields";
export { default as DateField } from "./DateField";
export { default as Field, FieldPair } from "./Field";
export { default as PickerButton } from "./PickerButton";
export { default as SwitchField, SwitchRow } from "./SwitchField";
export { default as TextField, Input } from "./TextField";
export { default as TimeField } from "./TimeField";
export { changedSince, default as useCheckedForm } from "./useCheckedForm";
export { default as useLeaveGuard } from "./useLeaveGuard";
