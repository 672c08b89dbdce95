import { formatDate, formatWon, payBill } from "@family-planner/core";
import { ignoreSecondTap } from "@/components/ui";
import { saveWithUndo } from "@/services/edits.service";

export const payNow = (bill, amount) => payBill(bill, Date.now(), amount);

/** A bill in words, and the Button props of what can be done to it. */
export default function billActions(academy, bill, today, { t, language }) {
  const isThisYear = bill.dueDate.slice(0, 4) === today.slice(0, 4);
  const about = {
    academy: academy.name,
    month: formatDate(bill.periodMonth, language, isThisYear ? "monthName" : "month"),
    amount: formatWon(bill.amount, language),
    date: formatDate(bill.dueDate, language, isThisYear ? "day" : "full"),
  };
  const button = (name, onPress) => {
    const title = t(`tuition.${name}.action`, about);
    return { title, label: `${title}, ${academy.name}`, onPress };
  };
  const save = (name, change) => {
    ignoreSecondTap();
    saveWithUndo([change], t(`tuition.${name}.toast`, about));
  };
  return { about, button, save };
}
