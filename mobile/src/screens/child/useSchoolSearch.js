import { useEffect, useState } from "react";
import { searchSchools } from "@/services/school.service";

const TYPING_PAUSE_MS = 350;
const SHORTEST_NAME = 2;

/** `{ searching, found, error, retry }` for what is typed, once the typing pauses. */
export default function useSchoolSearch(typed) {
  const name = typed.trim();
  const isAsked = name.length >= SHORTEST_NAME;
  const [answer, setAnswer] = useState(null);
  const searching = isAsked && answer?.name !== name;

  useEffect(() => {
    if (!searching) return undefined;
    const request = new AbortController();
    const timer = setTimeout(async () => {
      const result = await searchSchools(name, request.signal).then(
        (found) => ({ found }),
        (error) => ({ error }),
      );
      if (!request.signal.aborted) setAnswer({ name, ...result });
    }, TYPING_PAUSE_MS);
    return () => {
      clearTimeout(timer);
      request.abort();
    };
  }, [name, searching]);

  return { ...(isAsked && !searching && answer), searching, retry: () => setAnswer(null) };
}
