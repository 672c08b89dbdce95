// The family and the two academies that the arrival tests start from.
import { koreanTime } from "@family-planner/core";
import { computeDestinationPoint } from "geolib";

export function east(metres) {
  const { latitude, longitude } = computeDestinationPoint({ lat: 37.5, lng: 127 }, metres, 90);
  return { lat: latitude, lng: longitude };
}
export const [HOME, PIANO, ART] = [east(-5000), east(0), east(2000)];
export const AT_THREE = "Mom arrived at Piano, 15:00 (Seoyeon, 15:10)";

/** Mom has alerts on. Piano has a class from 15:10 to 16:30; Art has none. */
export async function beginScene(createWorld, { at = HOME, time, prepare } = {}) {
  const world = await createWorld(time);
  const { api } = world.mom;
  const child = await api.post("/children", { name: "Seoyeon" });
  const addAcademy = (name, pin) => api.post("/academies", { name, ...pin });
  const addClass = (academy, start, end, repeat = { weekdays: [3] }) =>
    api.post("/events", {
      childId: child.id,
      academyId: academy.id,
      kind: "academy",
      title: academy.name,
      start,
      end,
      ...repeat,
    });
  const piano = await addAcademy("Piano", PIANO);
  await addAcademy("Art", ART);
  const lesson = await addClass(piano, "15:10", "16:30");

  const mom = await world.phoneOf(world.mom, at);
  prepare?.(mom);
  await mom.turnAlertsOn();
  const inboxOf = async (person) =>
    (await person.api.get("/notifications")).filter(({ type }) => type === "arrival").reverse();
  return {
    ...world,
    world,
    api,
    mom,
    piano,
    addAcademy,
    addClass,
    /** A ride of the piano class, Mom's unless `fields` say otherwise. */
    addRide: (title, start, end, fields) =>
      api.post("/events", {
        kind: "ride",
        childId: child.id,
        forEventId: lesson.id,
        weekdays: [3],
        driverMemberId: world.mom.member.id,
        title,
        start,
        end,
        ...fields,
      }),
    inboxOf,
    regionAt: (pin) => mom.location.regions.find(({ longitude }) => longitude === pin.lng),
    async goAt(moment, position) {
      await world.setTime(moment);
      await mom.moveTo(position);
    },
    /** Dad's arrival notices as "Academy HH:mm". Mom never gets her own. */
    async told() {
      expect(await inboxOf(world.mom)).toEqual([]);
      return (await inboxOf(world.dad)).map(
        ({ params }) => `${params.academy} ${koreanTime(Date.parse(params.arrivedAt))}`,
      );
    },
  };
}

export const arrivalBanners = (phone) => phone.banners().filter((body) => body.includes("arrived"));
export const stateOf = (phone) => phone.app.arrivalState.get();
export const alertsOn = ({ app }) => app.selectMe(app.store.getState()).settings.arrivalAlerts;
export const hasFenceTask = (phone) => [...phone.tasks.values()].some(({ regions }) => regions);
