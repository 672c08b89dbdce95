// Exports the web app to mobile/dist, unless it is already built from these sources.
import path from "node:path";
import { buildMap, mapArchivePath } from "../mobile/map/build.js";
import { expo } from "./lib/expo.js";
import { filesUnder, MOBILE, ROOT, whenChanged } from "./lib/project.js";
import { writeServiceWorker } from "./lib/serviceWorker.js";

const SOURCES = [
  "package-lock.json",
  "core/src",
  "scripts/lib/serviceWorker.js",
  ...["app", "assets", "generated", "public", "src"].map((folder) => `mobile/${folder}`),
  ...[
    "app.json",
    "app.config.js",
    "babel.config.js",
    "index.js",
    "metro.config.js",
    "metro.minifier.js",
  ].map((file) => `mobile/${file}`),
];

const archive = mapArchivePath();

await whenChanged(
  {
    stamp: path.join(MOBILE, "generated/.sources"),
    files: ["package-lock.json", "mobile/map", archive]
      .filter(Boolean)
      .flatMap((source) => filesUnder(path.resolve(ROOT, source))),
    settings: [archive],
  },
  () => buildMap({ archive }),
);

await whenChanged(
  {
    stamp: path.join(MOBILE, "dist/.sources"),
    files: SOURCES.flatMap((source) => filesUnder(path.join(ROOT, source))),
  },
  async () => {
    await expo(["export", "--platform", "web"]);
    await writeServiceWorker(path.join(MOBILE, "dist"));
  },
);
