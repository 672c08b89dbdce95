import { renderApp, TODAY } from "./support/renderApp";

import { screen } from "expo-router/testing-library";
import * as STRINGS from "@/i18n/strings";
import { SCREENS } from "../../e2e/support/screens";

// The routes that need a record. Every other one is opened by its file's name.
const URLS = {
  "event/[id]": `/event/piano?date=${TODAY}`,
  "event/edit": `/event/edit?id=piano-pickup&date=${TODAY}`,
  "makeup/[id]": `/makeup/piano:${TODAY}`,
  "child/[id]": "/child/minjun",
  "child/bell": "/child/bell?childId=minjun",
  "academy/[id]": "/academy/piano",
  "breaks/edit": "/breaks/edit?id=trip",
  "busy/[id]": "/busy/work",
  "exam/[id]": "/exam/midterm",
};
const ABSENCE = {
  collection: "absences",
  fields: { eventId: "piano", childId: "minjun", date: TODAY, status: "pending" },
};

const urlOf = (file) => URLS[file] ?? `/${file}`.replace("/(tabs)", "").replace(/\/index$/, "/");

/** A phone refuses text outside a Text, which a browser and the test renderer let pass. */
function bareTexts(node) {
  if (typeof node === "string") return [node];
  return node.type === "Text" ? [] : (node.children ?? []).flatMap(bareTexts);
}

test.each(SCREENS.map(({ file }) => file))("%s renders for the sample family", async (file) => {
  await renderApp(urlOf(file), { plus: true, records: [ABSENCE] });
  expect(screen).toHaveSegments(file.split("/").filter((segment) => segment !== "index"));
  const { shell } = STRINGS;
  for (const failure of [shell.en.crash.title, "This is no longer here"]) {
    expect(screen.queryByText(failure)).toBeNull();
  }
  expect([screen.toJSON()].flat().flatMap(bareTexts)).toEqual([]);
});
