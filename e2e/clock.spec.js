import { SMALL_PHONE } from "./support/browser.js";
import { expect, test } from "./support/fixtures.js";
import { button, child, clockPoint, ride, shown, textbox, weekly } from "./support/today.js";

const LONG_TITLE = "대치동 초등 영재 사고력 수학 심화 경시대비반";
const heading = (page) => page.getByRole("heading", { level: 1 });

const oneAfternoon = ({ dad }) => [
  child("ann", "Ann"),
  weekly("Piano", "ann", "13:30-15:00"),
  ride("hop", "ann", "15:00-15:10", dad),
  weekly("Maths", "ann", "15:10-17:00"),
];

test("a thumb that lands beside a ten-minute ride opens it, and a gap starts an event", async ({
  family,
  openPhone,
}) => {
  await family.mom.api.save(oneAfternoon(family));
  const page = await openPhone(family.mom, { hasTouch: true, viewport: SMALL_PHONE });
  for (const [time, opens] of [
    ["14:50", "hop"],
    ["15:20", "hop"],
    ["14:10", "Piano"],
    ["16:00", "Maths"],
  ]) {
    await page.touchscreen.tap(...(await clockPoint(page, time)));
    await expect(page).toHaveURL(new RegExp(`/event/${opens}\\?`));
    await button(page, "Back").click();
  }
  await page.touchscreen.tap(...(await clockPoint(page, "19:30")));
  await expect(textbox(page, "Start")).toHaveValue("19:30");
});

test("the centre follows Korean time in Los Angeles, and the day turns at Korean midnight", async ({
  family,
  dad,
  setTime,
}) => {
  await family.mom.api.save(oneAfternoon(family));
  await expect(shown(dad, "clock-centre")).toHaveText(
    /14:0\d\s*Piano\s*till 15:00\s*15:00 hop\s*아빠 drives/,
  );
  await expect(dad.getByText("Wed 10 Mar · Korean time")).toBeVisible();
  await setTime("2027-03-11T00:00:30+09:00");
  await expect(dad.getByText("Thu 11 Mar · Korean time")).toBeVisible();
  await expect(shown(dad, "clock-centre")).toContainText("Nothing planned");
});

test("arrows, a swipe, the date picker and a link change the day", async ({ family, mom }) => {
  await family.mom.api.save(oneAfternoon(family));
  await button(mom, "Next day").click();
  await expect(heading(mom)).toHaveText("Tomorrow");
  await expect(mom.getByTestId("now-hand")).toHaveCount(0);

  await mom.mouse.move(...(await clockPoint(mom, "06:00")));
  await mom.mouse.down();
  await mom.mouse.move(...(await clockPoint(mom, "18:00")), { steps: 4 });
  await mom.mouse.up();
  await expect(heading(mom)).toHaveText("Friday");

  await mom.locator("input[type=date]").fill("2027-03-17", { force: true });
  await expect(mom.getByTestId("arc-Piano")).toBeAttached();
  await mom.goto("/?date=2027-03-09");
  await expect(heading(mom)).toHaveText("Yesterday");
  await button(mom, "Back to today").click();
  await expect(heading(mom)).toHaveText("Today");
});

/** Pairs of labels that share a pixel, and labels that leave the clock. */
function findCollisions(clock) {
  const frame = clock.getBoundingClientRect();
  const labels = [...clock.querySelectorAll("text")].map((text) => {
    const { x, width } = text.getBBox();
    const half = parseFloat(text.getAttribute("font-size")) / 2 - 1;
    const points = [];
    for (let along = x; along <= x + width; along += 2) {
      for (const across of [-half, 0, half])
        points.push(new DOMPoint(along, across).matrixTransform(text.getScreenCTM()));
    }
    const covers = (point) => {
      const own = point.matrixTransform(text.getScreenCTM().inverse());
      return own.x >= x && own.x <= x + width && Math.abs(own.y) <= half;
    };
    return { name: text.textContent, points, covers };
  });
  const outside = ({ x, y }) =>
    x < frame.left || x > frame.right || y < frame.top || y > frame.bottom;
  const problems = labels.flatMap((label) => [
    ...(label.points.some(outside) ? [`${label.name} is clipped`] : []),
    ...labels
      .filter((other) => other !== label && label.points.some(other.covers))
      .map((other) => `${label.name} touches ${other.name}`),
  ]);
  return { count: labels.length, problems };
}

test("labels never collide or clip, from one child to six on a small phone", async ({
  family,
  openPhone,
}) => {
  const page = await openPhone(family.mom, { viewport: SMALL_PHONE });
  const spans = [
    "08:00-12:00",
    "12:00-13:00",
    "13:00-15:30",
    "15:00-17:00",
    "17:00-17:40",
    "19:00-23:50",
  ];
  for (let number = 1; number <= 6; number++) {
    const id = `child${number}`;
    const events = spans.map((span, index) =>
      weekly(`${id}-${index}`, id, span, { title: index % 2 ? "WWW Math Olympiad" : LONG_TITLE }),
    );
    await family.mom.api.save([child(id, `남궁하늘별님${number}`), ...events]);
    await expect(shown(page, `item-${id}-2`)).toBeVisible();
    const { count, problems } = await shown(page, "clock").evaluate(findCollisions);
    expect(problems).toEqual([]);
    expect(count).toBeGreaterThan(26);
  }
  await expect(page.getByTestId("arc-child6-0")).toHaveCount(0);
  await button(page, "남궁하늘별님4 +2").click();
  await expect(page.getByTestId("arc-child6-0")).toBeAttached();
});

test("a school day with no timetable asks whether school is on", async ({ family, mom }) => {
  await family.mom.api.save([
    child("ann", "Ann", { regionCode: "X00", schoolCode: "9900001", grade: 3, classNo: 1 }),
  ]);
  await mom.goto("/?date=2027-09-01");
  await expect(mom.getByText("Does Ann have school this day?")).toBeVisible();
  await button(mom, "No school").click();
  await expect(mom.getByTestId("arc-school:ann")).toHaveCount(0);
  await expect
    .poll(() => family.dad.api.get("/breaks"))
    .toMatchObject([{ from: "2027-09-01", to: "2027-09-01", eventId: "school:ann" }]);
});
