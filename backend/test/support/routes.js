import { loadModules } from "../../src/utils/loadModules.js";

/** Every route of the API, as "GET /family". */
export async function listRoutes({ context }) {
  const factories = await loadModules(new URL("../../src/routes/", import.meta.url), ".routes.js");
  return factories
    .flatMap((createRouter) => createRouter(context).stack)
    .flatMap(({ route }) =>
      Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`),
    );
}
