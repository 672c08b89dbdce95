import path from "node:path";
import express from "express";

// Expo puts a hash of the content in the name of every file under these.
const HASHED_FOLDERS = ["_expo", "assets"];

/** The web export. Any other page is the app's own route, so it gets index.html. */
export function serveWebApp(webDir) {
  const router = express.Router();
  for (const folder of HASHED_FOLDERS) {
    const options = { immutable: true, maxAge: "1y", fallthrough: false };
    router.use(`/${folder}`, express.static(path.join(webDir, folder), options));
  }
  router.use(express.static(webDir));
  router.get("/{*page}", (req, res, next) => {
    if (path.extname(req.path)) next();
    else res.sendFile("index.html", { root: webDir });
  });
  return router;
}
