import { renderApp } from "./support/renderApp";

import { screen } from "expo-router/testing-library";
import { field, press, type } from "./support/forms";

test.each([
  ["Edit event", "/event/edit?id=piano", null, "Start", "End"],
  ["a new ride", "/event/add?forEventId=art", null, "Start", "End"],
  ["Move", "/event/piano", /^Move to another day/, "Start", "End"],
  ["a school day", "/event/school:seoyeon", /^Change this day's hours/, "Start", "End"],
  ["Bell times", "/child/bell?childId=seoyeon", null, "First period starts", "Friday"],
  ["a make-up", "/makeups", /^Schedule: 피아노/, "Start", "End (optional)"],
])("%s reads 4:30 as the afternoon, and offers 23:59", async (_name, url, button, start, end) => {
  await renderApp(url);
  if (button) await press(button);
  for (const typed of ["4:30", "430"]) {
    await type(start, typed);
    expect(screen.getByText("= 16:30")).toBeTruthy();
  }
  await type(end, "24:00");
  await press("Use 23:59");
  expect(field(end).props.value).toBe("23:59");
});
