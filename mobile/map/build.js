import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { build } from "esbuild";
import { readOutline } from "./outline.js";

const HERE = path.dirname(fileURLToPath(import.meta.url));
const MOBILE = path.dirname(HERE);
const DEFAULT_ARCHIVE = path.resolve(MOBILE, "../../shared/map/korea.pmtiles");
const ARCHIVE_SIGNATURE = "PMTiles\x03";

/** The archive that a build would bundle, or null when it would draw the outline instead. */
export function mapArchivePath(env = process.env) {
  if (env.MAP_ARCHIVE) return path.resolve(env.MAP_ARCHIVE);
  return existsSync(DEFAULT_ARCHIVE) ? DEFAULT_ARCHIVE : null;
}

async function readArchive(file) {
  if (!existsSync(file)) throw new Error(`MAP_ARCHIVE names ${file}, which does not exist.`);
  const bytes = await readFile(file);
  if (bytes.toString("latin1", 0, ARCHIVE_SIGNATURE.length) !== ARCHIVE_SIGNATURE) {
    throw new Error(`${file} is not a PMTiles version 3 archive. Check MAP_ARCHIVE.`);
  }
  return bytes.toString("base64");
}

async function bundle(entry) {
  const { outputFiles } = await build({
    entryPoints: [path.join(HERE, entry)],
    bundle: true,
    minify: true,
    write: false,
    target: ["safari16", "chrome90"],
    loader: { ".png": "dataurl" },
  });
  return outputFiles[0].text;
}

// The policy is what guarantees that no request leaves the page.
const pageHtml = ({ css, scriptSource, scriptTag }) => `<!doctype html>
<html lang="ko">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'; script-src ${scriptSource}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Map</title>
<style>${css}</style>
<main id="map"></main>
${scriptTag}
</html>
`;

/**
 * Writes the map page twice: as one file for the phone's WebView, and with its script beside it
 * for the web, where the server's content policy forbids inline scripts.
 */
export async function buildMap({ archive = mapArchivePath(), outDir = MOBILE } = {}) {
  const ground = archive ? { archive: await readArchive(archive) } : await readOutline();
  const [code, css] = await Promise.all([bundle("page.js"), bundle("page.css")]);
  const script = `window.GROUND=${JSON.stringify(ground)};\n${code}`;
  const digest = createHash("sha256").update(script).digest("base64");

  const files = {
    "generated/map.html": pageHtml({
      css,
      scriptSource: `'sha256-${digest}'`,
      scriptTag: `<script>${script}</script>`,
    }),
    "public/map.html": pageHtml({
      css,
      scriptSource: "'self'",
      scriptTag: '<script src="map.js"></script>',
    }),
    "public/map.js": script,
  };
  for (const [name, text] of Object.entries(files)) {
    await mkdir(path.join(outDir, path.dirname(name)), { recursive: true });
    await writeFile(path.join(outDir, name), text);
  }
  return { archive };
}
