import { addDays, datesBetween, isDate, SORT_OUT_DAYS, sortOutDay } from "@family-planner/core";
import { useMemo, useState } from "react";
import { useFamilyData, usePlanner } from "@/hooks/useFamily";
import { useNow } from "@/hooks/useNow";

function rangeOf(params, today) {
  const from = isDate(params.from) && params.from > today ? params.from : today;
  const wanted = isDate(params.to) && params.to > from ? params.to : from;
  const latest = addDays(from, SORT_OUT_DAYS - 1);
  return { from, to: wanted < latest ? wanted : latest, isCut: wanted > latest };
}

/** The proposal for the linked dates. It follows the family's data, the clock and the choices. */
export default function useSortOut(params) {
  const data = useFamilyData();
  const planner = usePlanner();
  const { now, today } = useNow();
  const [helperIds, setHelperIds] = useState([]);
  const [choices, setChoices] = useState({});
  const { from, to, isCut } = rangeOf(params, today);

  const days = useMemo(
    () =>
      datesBetween(from, to).map((date) => ({
        takerId: choices[date]?.takerId,
        ...sortOutDay(data, planner, date, { now, helperIds, ...choices[date] }),
      })),
    [data, planner, from, to, now, helperIds, choices],
  );

  const toggleHelper = (id) =>
    setHelperIds(
      helperIds.includes(id) ? helperIds.filter((one) => one !== id) : [...helperIds, id],
    );
  /** With no member, the line is left to the search again. */
  const pin = (date, line, memberId) => {
    const pins = { ...choices[date]?.pins, [line.rides[0].eventId]: memberId };
    setChoices({ ...choices, [date]: { ...choices[date], pins } });
  };
  const handOver = (date, takerId) => setChoices({ ...choices, [date]: { takerId } });

  return { from, to, isCut, days, helperIds, toggleHelper, pin, handOver };
}
