import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { Platform } from "react-native";
import { Button, IconButton, Sheet } from "@/components/ui";
import { useText } from "@/i18n";

// The picker shows the phone's own wall clock, so values cross it as local, zone-free text.
const MODES = {
  date: {
    icon: "calendar-outline",
    pattern: "yyyy-MM-dd",
    toDate: (date) => parseISO(`${date}T12:00`),
  },
  time: {
    icon: "time-outline",
    pattern: "HH:mm",
    toDate: (time) => parseISO(`2027-01-15T${time}`),
  },
};

/** Opens the system's picker at `value`; `mode` is "date" or "time". */
export default function PickerButton({ mode, value, label, fill, onChange }) {
  const { t, language } = useText();
  const [draft, setDraft] = useState(null);
  const { icon, pattern, toDate } = MODES[mode];

  const handlePick = (picked) => {
    setDraft(null);
    onChange(format(picked, pattern));
  };
  const handleOpen = () => {
    if (Platform.OS === "ios") return setDraft(toDate(value));
    const onValueChange = (_event, picked) => handlePick(picked);
    return DateTimePickerAndroid.open({
      mode,
      value: toDate(value),
      is24Hour: true,
      onValueChange,
    });
  };

  return (
    <>
      <IconButton icon={icon} label={label} fill={fill} onPress={handleOpen} />
      {draft ? (
        <Sheet title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            mode={mode}
            value={draft}
            display={mode === "date" ? "inline" : "spinner"}
            locale={language}
            themeVariant="light"
            onValueChange={(_event, picked) => setDraft(picked)}
          />
          <Button title={t("common.done")} onPress={() => handlePick(draft)} />
        </Sheet>
      ) : null}
    </>
  );
}
