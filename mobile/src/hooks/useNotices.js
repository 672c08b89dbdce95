import { useEffect } from "react";

import { followTaps } from "@/services/notification.service";
import { followWakeUps } from "@/services/wakeup.service";
import { useStage } from "./useSession";

/** For the root layout: runs the chores, banners among them, and follows notification taps. */
export function useNotices() {
  const ready = useStage() === "ready";
  useEffect(() => (ready ? followWakeUps() : undefined), [ready]);
  useEffect(() => (ready ? followTaps() : undefined), [ready]);
}
