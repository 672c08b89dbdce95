import compression from "compression";
import cors from "cors";
import express from "express";
import helmet from "helmet";
import { handleError, handleUnknownRoute } from "./middleware/errorHandler.js";
import { jsonBody } from "./middleware/jsonBody.js";
import { hintAtProxy } from "./middleware/proxyHint.js";
import { logRefusals } from "./middleware/requestLog.js";
import { serveWebApp } from "./middleware/webApp.js";
import { loadModules } from "./utils/loadModules.js";

// Below this, as in the reply to an edit, starting a compressor costs more than it saves.
const COMPRESS_FROM = "8kb";
const SECURITY_HEADERS = {
  contentSecurityPolicy: {
    directives: {
      imgSrc: ["'self'", "data:", "blob:"],
      connectSrc: ["'self'", "data:", "blob:", (req) => socketOrigins(req)],
      // This would break the app over plain HTTP on a home network.
      upgradeInsecureRequests: null,
    },
  },
};

// Some browsers do not count a page's own WebSocket as 'self'.
function socketOrigins({ headers: { host = "" } }) {
  return /^[\w.:-]+$/.test(host) ? `ws://${host} wss://${host}` : "";
}

async function createApi(context) {
  const api = express.Router();
  // Tokens travel in a header, never a cookie, so any origin may call: Expo's dev server does.
  api.use(cors());
  api.use(logRefusals(context.log), hintAtProxy(context.log));
  api.use((req, res, next) => {
    res.set("Cache-Control", "no-store");
    next();
  });
  api.use(jsonBody);
  for (const createRouter of await loadModules(
    new URL("./routes/", import.meta.url),
    ".routes.js",
  )) {
    api.use(createRouter(context));
  }
  return api.use(handleUnknownRoute);
}

export async function createApp(context) {
  const app = express();
  app.locals.context = context;
  app.set("trust proxy", context.config.trustProxy);
  app.set("etag", false);
  app.use(helmet(SECURITY_HEADERS), compression({ threshold: COMPRESS_FROM }));
  app.use("/api", await createApi(context));
  app.use(serveWebApp(context.config.webDir), handleUnknownRoute, handleError);
  return app;
}
