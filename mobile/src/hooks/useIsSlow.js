import { useEffect, useState } from "react";

/** True once `waiting` has been true for `patienceMs`. */
export default function useIsSlow(waiting, patienceMs) {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!waiting) return undefined;
    const timer = setTimeout(() => setSlow(true), patienceMs);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [waiting, patienceMs]);
  return slow;
}
