import { useDeferredValue } from "react";

/** True in a component's first render, so that what lies below the fold can follow a moment later. */
export default function useFirstPaint() {
  return useDeferredValue(false, true);
}
