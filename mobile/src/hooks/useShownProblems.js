import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { showProblems } from "@/services/notices/shownProblems";

/** While this screen is in front, notices of the problems with these keys do not pop up over it. */
export default function useShownProblems(keys) {
  const listed = JSON.stringify(keys);
  useFocusEffect(useCallback(() => showProblems(JSON.parse(listed)), [listed]));
}
