import { useEffect, useEffectEvent } from "react";
import { confirmNow } from "@/components/ui/confirm.web";

const guards = new Set();

// A window calls its listeners in the order they were added, so this loads before the router does.
window.addEventListener("popstate", (event) => guards.forEach((guard) => guard(event)));

/**
 * Asks before a browser's own Back, Reload or Close, which the navigator cannot prevent.
 * `losesInput()` says whether going back now would lose what was typed.
 */
export default function useBrowserExits(hasUnsavedInput, { question, losesInput, onDiscard }) {
  const mayGoBack = useEffectEvent(() => {
    if (!losesInput()) return true;
    const discards = confirmNow(question);
    if (discards) onDiscard();
    return discards;
  });

  useEffect(() => {
    if (!hasUnsavedInput) return undefined;
    const form = { state: window.history.state, url: window.location.href };
    function handleHistory(event) {
      if (event.state?.id === form.state?.id || mayGoBack()) return;
      // The address has changed already. The router must not hear of it, and the form's is put back.
      event.stopImmediatePropagation();
      window.history.pushState(form.state, "", form.url);
    }
    const handleUnload = (event) => event.preventDefault();

    guards.add(handleHistory);
    window.addEventListener("beforeunload", handleUnload);
    return () => {
      guards.delete(handleHistory);
      window.removeEventListener("beforeunload", handleUnload);
    };
  }, [hasUnsavedInput]);
}
