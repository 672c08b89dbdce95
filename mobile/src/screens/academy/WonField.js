import { parseNumber } from "@family-planner/core";
import { TextField } from "@/components/form";

export function tidyWon(typed) {
  const amount = parseNumber(typed);
  return Number.isInteger(amount) ? amount.toLocaleString("en-US") : typed;
}

export default function WonField(props) {
  return <TextField placeholder="0" inputMode="numeric" tidy={tidyWon} {...props} />;
}
