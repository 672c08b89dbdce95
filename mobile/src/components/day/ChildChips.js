import { Chip, Chips } from "@/components/ui";
import { useText } from "@/i18n";

/** Chooses one of the children in `options`, or all of them (null). */
export default function ChildChips({ options, value, onChange }) {
  const { t } = useText();
  return (
    <Chips scroll>
      <Chip title={t("common.all")} selected={!value} onPress={() => onChange(null)} />
      {options.map(({ id, name, color }) => (
        <Chip
          key={id}
          title={name}
          color={color}
          selected={value === id}
          onPress={() => onChange(id)}
        />
      ))}
    </Chips>
  );
}
