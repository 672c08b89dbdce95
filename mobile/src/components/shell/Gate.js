import { useFocusEffect } from "expo-router";
import { useCallback, useEffect } from "react";
import { useSelector } from "react-redux";

import { useStage } from "@/hooks/useSession";
import ConnectingScreen from "@/screens/account/ConnectingScreen";
import PlanEndedScreen from "@/screens/account/PlanEndedScreen";
import { selectFamilyData, selectMe, store } from "@/store";

const TABS = { name: "(tabs)" };
const ENTRY_ROUTES = { signedOut: "sign-in", noFamily: "family" };
const PARENT_ROUTES =
  /^(makeup\/|exam\/|(child|academy|busy)\/\[id\]$|(arrivals|scan|export|sort-out)$)|\/(add|edit|bell)$/;

/** The link that the app was opened with while signed out, until it has been followed. */
let openedWith;

function routesOnEntering(entryRoute) {
  const state = store.getState();
  const needsChild = selectMe(state).isParent && selectFamilyData(state).children.length === 0;
  if (entryRoute === "family") return needsChild ? [TABS, { name: "child/add" }] : [TABS];
  if (!openedWith) return [TABS];
  return openedWith.name === TABS.name ? [openedWith] : [TABS, openedWith];
}

/**
 * Stands around every route, so that no screen renders without the session and family it needs.
 * Waiting happens in place, which keeps a link's address.
 */
export default function Gate({ route, navigation, children }) {
  const stage = useStage();
  const isEntry = Object.values(ENTRY_ROUTES).includes(route.name);
  const entryRoute = ENTRY_ROUTES[stage];
  const isParent = useSelector((state) => selectMe(state).isParent);
  const barred = isEntry || (!isParent && PARENT_ROUTES.test(route.name));
  const misplaced = entryRoute ? route.name !== entryRoute : stage === "ready" && barred;

  useEffect(() => {
    if (stage === "ready" && !isEntry) openedWith = null;
  }, [stage, isEntry]);

  useFocusEffect(
    useCallback(() => {
      if (!misplaced) return;
      // Only the navigator's own copy of the route says which tab was linked to.
      const { name, params, state } = navigation.getState().routes.at(-1);
      if (entryRoute && !isEntry && openedWith === undefined) openedWith = { name, params, state };
      navigation.reset({ routes: entryRoute ? [{ name: entryRoute }] : routesOnEntering(name) });
    }, [misplaced, entryRoute, isEntry, navigation]),
  );

  if (stage === "connecting") return <ConnectingScreen />;
  if (stage === "planEnded") return <PlanEndedScreen />;
  return misplaced ? null : children;
}
