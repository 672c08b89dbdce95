import { expect, test } from "./support/fixtures.js";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const coordinates = (page) => page.getByLabel("Or paste coordinates");
const mapOf = (page) => page.frameLocator("iframe");

const PIANO = { name: "<i>Piano</i>", lat: 37.4979, lng: 127.0605, monthlyFee: 90000, dueDay: 5 };

test("a parent adds an academy and pins it on a map that asks for nothing", async ({
  mom,
  family,
  backend,
}) => {
  await family.mom.api.post("/academies", PIANO);
  const requests = [];
  mom.on("request", (request) => requests.push(request.url().replace(backend.url, "")));
  await mom.goto("/academy");
  await button(mom, "Add academy").click();
  await mom.getByLabel("Name").fill("  Maths ");
  await mom.getByLabel("Address").fill("서울 강남구 삼성로 57");
  await mom.getByLabel("Monthly fee").fill("150,000원");
  await mom.getByLabel("Due day").fill("31");
  expect(requests).not.toContain("/map.html");

  await mom.getByRole("button", { name: "Choose on the map" }).click();
  await expect(mapOf(mom).getByText(PIANO.name)).toBeVisible();
  await expect(mapOf(mom).getByText("© OpenStreetMap contributors")).toBeVisible();
  await mapOf(mom)
    .locator("#map")
    .click({ position: { x: 120, y: 200 } });
  await expect(mapOf(mom).locator(".fence")).toBeVisible();
  await button(mom, "Use this location").click();
  expect(requests.filter((url) => !/^(\/|data:|blob:)/.test(url))).toEqual([]);

  await button(mom, "Save").click();
  await expect(mom.getByText("Enter a whole number from 1 to 28.")).toBeVisible();
  await mom.getByLabel("Due day").fill("25");
  await button(mom, "Save").click();
  await expect(mom.getByText("₩150,000 · due day 25")).toBeVisible();
  await expect
    .poll(() => family.dad.api.get("/academies"))
    .toContainEqual(
      expect.objectContaining({
        name: "Maths",
        lat: expect.closeTo(37.498, 2),
        lng: expect.closeTo(127.06, 2),
      }),
    );
});

test("a pin comes from my location or pasted coordinates, and must be in range", async ({
  openPhone,
  family,
}) => {
  const geolocation = { latitude: 35.8242, longitude: 127.148 };
  const mom = await openPhone(family.mom, { permissions: ["geolocation"], geolocation });
  await mom.goto("/academy/add");
  await mom.getByRole("button", { name: "Choose on the map" }).click();
  await button(mom, "Use my location").click();
  await expect(coordinates(mom)).toHaveValue("35.8242, 127.148");
  await expect(mapOf(mom).locator(".pin")).toBeInViewport();

  await coordinates(mom).fill("95, 127");
  await button(mom, "Use this location").click();
  await expect(mom.getByText("A pin needs a latitude from -90 to 90")).toBeVisible();
  await coordinates(mom).fill(" 37.5301 126.8712 ");
  await button(mom, "Use this location").click();
  await expect(mom.getByRole("button", { name: /Pinned.*37\.5301, 126\.8712/ })).toBeVisible();
});

test("offline, the map says that it failed and coordinates still pin", async ({ mom }) => {
  await mom.goto("/academy/add");
  const open = mom.getByRole("button", { name: "Choose on the map" });
  await open.waitFor();
  await mom.context().setOffline(true);
  await open.click();
  await expect(mom.getByText("The map could not be opened")).toBeVisible();
  await coordinates(mom).fill("37.5, 127");
  await button(mom, "Use this location").click();
  await expect(mom.getByRole("button", { name: /Pinned/ })).toBeVisible();
});

test("saving keeps what the other parent changed meanwhile", async ({ mom, family }) => {
  const { id } = await family.mom.api.post("/academies", PIANO);
  await mom.goto(`/academy/${id}`);
  await mom.getByLabel("Name").fill("Piano");
  await button(mom, /^Closed$/).click();
  const pulled = mom.waitForResponse(
    async (response) =>
      response.url().endsWith("/sync") && (await response.text()).includes("120000"),
  );
  await family.dad.api.patch(`/academies/${id}`, { monthlyFee: 120000 });
  await pulled;
  await button(mom, "Save").click();
  await expect
    .poll(() => family.dad.api.get(`/academies/${id}`))
    .toMatchObject({ name: "Piano", monthlyFee: 120000, lat: PIANO.lat, closedOnHolidays: true });
});

test("deleting asks, says what becomes of the classes, and can be undone", async ({
  sample,
  mom,
}) => {
  await mom.goto("/academy");
  const row = mom.getByRole("button", { name: /소리샘 피아노/ });
  await row.click();
  const asked = mom.waitForEvent("dialog").then(async (dialog) => {
    await dialog.accept();
    return dialog.message();
  });
  await button(mom, "Delete academy").click();
  expect(await asked).toContain("Its classes (1) and their rides stay on the clock.");
  await expect(row).toBeHidden();
  await button(mom, "Undo").click();
  await expect(row).toBeVisible();
});
