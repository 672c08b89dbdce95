import { createDevice } from "./device.js";
import { createFamily } from "./people.js";
import { weeklyClass } from "./records.js";
import { startTestServer } from "./server.js";

/**
 * Two parents whose phones both hold one child and the Monday class "piano", 15:00–16:00. `later()`
 * lets a minute pass, and `dadClockErrorMs` sets his phone's clock wrong.
 */
export async function setUpTwoPhones(t, { dadClockErrorMs } = {}) {
  const server = await startTestServer(t);
  const family = await createFamily(server);
  const momPhone = createDevice(server, family.mom);
  const dadPhone = createDevice(server, family.dad, { clockErrorMs: dadClockErrorMs });
  const child = await family.mom.post("/children", { name: "민준" });
  await momPhone.save("events", "piano", weeklyClass(child));
  await dadPhone.sync();
  const later = () => server.setTime(server.now() + 60_000);
  await later();
  return { server, ...family, momPhone, dadPhone, child, later };
}
