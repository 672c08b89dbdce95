import { queueToast } from "@/components/ui";
import { i18n } from "@/i18n";
import { flushStore } from "./session.service";

async function reload() {
  await flushStore();
  window.location.reload();
}

// Once the page has been touched, a form may hold text that a reload would lose.
function moveToNewVersion() {
  if (navigator.userActivation?.hasBeenActive === false) reload();
  else queueToast(i18n.t("shell.newVersion"), { action: i18n.t("shell.reload"), onPress: reload });
}

/** Has the browser cache the app, and moves on to each new version. Returns how to stop. */
export function keepAppOffline() {
  const workers = navigator.serviceWorker;
  // Browsers have none over plain HTTP, and Expo's development server makes no sw.js.
  if (!workers || __DEV__) return undefined;
  let isCached = Boolean(workers.controller);
  let isOutdated = false;

  function handleNewWorker() {
    isOutdated = isCached;
    isCached = true;
    if (isOutdated) moveToNewVersion();
  }

  // On a home screen the page may stay open for weeks. Offline, the next return tries again.
  function handleReturn() {
    if (document.hidden) return;
    if (isOutdated) moveToNewVersion();
    else workers.ready.then((registration) => registration.update()).catch(() => {});
  }

  const stopper = new AbortController();
  workers.addEventListener("controllerchange", handleNewWorker, { signal: stopper.signal });
  document.addEventListener("visibilitychange", handleReturn, { signal: stopper.signal });
  workers.register("/sw.js").catch(console.warn);
  return () => stopper.abort();
}
