import { useRef } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui";

const ICONS = { date: "calendar-outline", time: "time-outline" };
// The browser opens its picker beside the input, so that stays in place, unseen.
const UNSEEN = { position: "absolute", inset: 0, width: "100%", opacity: 0, pointerEvents: "none" };

export default function PickerButton({ mode, value, label, fill, onChange }) {
  const input = useRef(null);
  const handleOpen = () => input.current?.showPicker();
  const handleChange = ({ target }) => target.value && onChange(target.value);
  return (
    <View>
      <IconButton icon={ICONS[mode]} label={label} fill={fill} onPress={handleOpen} />
      <input
        ref={input}
        type={mode}
        value={value}
        min={mode === "date" ? "2000-01-01" : undefined}
        max={mode === "date" ? "2099-12-31" : undefined}
        tabIndex={-1}
        aria-hidden
        style={UNSEEN}
        onChange={handleChange}
      />
    </View>
  );
}
