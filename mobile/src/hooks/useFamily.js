import { findRecord } from "@family-planner/core";
import { useSelector } from "react-redux";

import { selectFamilyData, selectMe, selectPlanner } from "@/store";

export const useFamilyData = () => useSelector(selectFamilyData);

/** A collection's live records, oldest first. The list is shared: copy it before sorting. */
export const useRecords = (collection) =>
  useSelector((state) => selectFamilyData(state)[collection]);

/** Undefined once the record is deleted, which the other parent may do at any moment. */
export const useRecord = (collection, id) =>
  useSelector((state) => findRecord(selectFamilyData(state)[collection], id));

// These two also read the time, so they are asked afresh on each render: the plan may have ended.
export const usePlanner = () => useSelector((state) => selectPlanner(state));
export const useMe = () => useSelector((state) => selectMe(state));
