import { addDays, isDate, SORT_OUT_DAYS, sortOutDay } from "@family-planner/core";
import { useCallback, useMemo, useState } from "react";
import { useFamilyData, usePlanner } from "@/hooks/useFamily";
import { useNow } from "@/hooks/useNow";

function rangeOf(params, today) {
  const from = isDate(params.from) && params.from > today ? params.from : today;
  const wanted = isDate(params.to) && params.to > from ? params.to : from;
  return { from, wanted };
}

/** Ends at a day that is too large: a month of those would each be searched to the limit. */
function firstDays(from, wanted, sortOut) {
  const days = [];
  for (let date = from; date <= wanted; date = addDays(date, 1)) {
    days.push(sortOut(date));
    if (days.at(-1).tooLarge || days.length === SORT_OUT_DAYS) break;
  }
  return days;
}

/** The proposal for the linked dates. It follows the family's data, the clock and the choices. */
export default function useSortOut(params) {
  const data = useFamilyData();
  const planner = usePlanner();
  const { now, today } = useNow();
  const [helperIds, setHelperIds] = useState([]);
  const [choices, setChoices] = useState({});
  const { from, wanted } = rangeOf(params, today);

  const days = useMemo(
    () =>
      firstDays(from, wanted, (date) => ({
        takerId: choices[date]?.takerId,
        ...sortOutDay(data, planner, date, { now, helperIds, ...choices[date] }),
      })),
    [data, planner, from, wanted, now, helperIds, choices],
  );

  const toggleHelper = (id) =>
    setHelperIds(
      helperIds.includes(id) ? helperIds.filter((one) => one !== id) : [...helperIds, id],
    );
  /** With no member, the line is left to the search again. */
  const pin = useCallback((date, line, memberId) => {
    setChoices((all) => {
      const pins = { ...all[date]?.pins, [line.rides[0].eventId]: memberId };
      return { ...all, [date]: { ...all[date], pins } };
    });
  }, []);
  const handOver = useCallback(
    (date, takerId) => setChoices((all) => ({ ...all, [date]: { takerId } })),
    [],
  );

  const to = days.at(-1).date;
  return { from, to, isCut: to < wanted, days, helperIds, toggleHelper, pin, handOver };
}
