import { startTransition, useEffect, useState } from "react";

// A browser may put off painting for as long as a deferred render keeps it busy, so wait for a frame.
export default function useFirstPaint() {
  const [isFirst, setIsFirst] = useState(true);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setIsFirst(false)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isFirst;
}
