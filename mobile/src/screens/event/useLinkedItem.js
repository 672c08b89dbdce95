import { datesToCheck, isDate } from "@family-planner/core";
import { useLocalSearchParams } from "expo-router";
import { useFamilyData, usePlanner } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";

/** The planner item that the route names: on its date, or else where it next falls. */
export default function useLinkedItem() {
  const { id, date: linkedDate } = useLocalSearchParams();
  const data = useFamilyData();
  const planner = usePlanner();
  const today = useToday();
  const wanted = isDate(linkedDate) ? linkedDate : today;
  const isOn = (date) => planner.item(id, date);
  const nextFrom = (from) => datesToCheck(data, from).find(isOn);
  const date = isOn(wanted) ? wanted : (nextFrom(wanted) ?? nextFrom(today));
  return { item: date && planner.item(id, date), date };
}
