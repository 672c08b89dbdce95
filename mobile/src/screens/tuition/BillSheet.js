import { paidAmountSchema, skipBill } from "@family-planner/core";
import { useCheckedForm } from "@/components/form";
import { Button, Sheet } from "@/components/ui";
import { useText } from "@/i18n";
import WonField, { tidyWon } from "../academy/WonField";
import billActions, { payNow } from "./billActions";

/** Settles the month that it was opened for, whatever the other parent pays meanwhile. */
export default function BillSheet({ academy, bill, today, onClose }) {
  const text = useText();
  const { about, button, save } = billActions(academy, bill, today, text);
  const form = useCheckedForm(paidAmountSchema, { amount: tidyWon(bill.amount) });
  const settle = (name, change) => {
    save(name, change);
    onClose();
  };
  const handlePay = form.handleSubmit(({ amount }) => settle("pay", payNow(bill, amount)));
  return (
    <Sheet title={text.t("tuition.bill", about)} onClose={onClose}>
      <WonField control={form.control} name="amount" label={text.t("tuition.amount")} />
      <Button {...button("pay", handlePay)} />
      <Button variant="plain" {...button("skip", () => settle("skip", skipBill(bill)))} />
    </Sheet>
  );
}
