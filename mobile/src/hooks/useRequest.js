import { useRef, useState } from "react";

import { useText } from "@/i18n";
import { apiErrorText, refusalOf } from "@/services/api";

/**
 * For the few actions that need the server. `run(action)` ignores a second press, and puts a
 * refusal at its field of `form` if it names one, or else in `problem`.
 */
export default function useRequest(form) {
  const { language } = useText();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState(null);
  const running = useRef(false);

  async function run(action) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(null);
    try {
      await action();
    } catch (failure) {
      const { field } = refusalOf(failure) ?? {};
      if (form && field in form.getValues()) {
        form.setError(field, { message: apiErrorText(failure, language) }, { shouldFocus: true });
      } else setError(failure);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy, error, problem: error && apiErrorText(error, language) };
}
