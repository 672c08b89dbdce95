import { isGoodFix, roundPin } from "@family-planner/core";
import { useState } from "react";

import { askForPosition, currentFix } from "@/services/geofence.service";

/**
 * `locate()` asks for the permission and gives a pin where the phone is, or null with `problem`
 * set. With `mustBeGood`, for a pin that no map will show first, a rough fix counts as none.
 */
export default function useMyLocation({ mustBeGood = false } = {}) {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState(null);

  async function locate() {
    setBusy(true);
    const refusal = await askForPosition();
    const fix = refusal ? null : await currentFix();
    const isUsable = fix && (!mustBeGood || isGoodFix(fix, Date.now()));
    setBusy(false);
    setProblem(isUsable ? null : (refusal ?? "noFix"));
    return isUsable ? roundPin(fix) : null;
  }

  return { locate, busy, problem, clearProblem: () => setProblem(null) };
}
