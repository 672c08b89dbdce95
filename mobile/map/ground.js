import L from "leaflet";
import { PMTiles } from "pmtiles";
import { leafletLayer } from "protomaps-leaflet";
import { LAND, labelRules, paintRules } from "./style.js";

const OSM_CREDIT = "© OpenStreetMap contributors";
const DOKDO = { name: "독도", lat: 37.2417, lng: 131.8667 };
const TOWN_NAMES_FROM_ZOOM = 9;

// The archive holds zooms 4-9 and 12 only, so two layers stretch them over the rest.
const ZOOM_BANDS = [
  { maxDataZoom: 9, levelDiff: 2, maxZoom: 12 },
  { maxDataZoom: 12, levelDiff: 1, minZoom: 13 },
];

export const dotAt = ({ lat, lng }, fillColor, radius) =>
  L.circleMarker([lat, lng], {
    radius,
    color: "#FFFFFF",
    weight: 2,
    fillColor,
    fillOpacity: 1,
    interactive: false,
  });

/** A name goes in as text, since Leaflet would read a string as HTML. */
export const textLine = (textContent) =>
  Object.assign(document.createElement("div"), { textContent });

const TOWN_LABEL = { permanent: true, direction: "bottom", className: "town" };

const townDot = (town) => dotAt(town, "#6B7280", 4).bindTooltip(textLine(town.name), TOWN_LABEL);

function decode(base64) {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index += 1) bytes[index] = text.charCodeAt(index);
  return bytes.buffer;
}

function drawTiles(map, archive) {
  const buffer = decode(archive);
  const url = new PMTiles({
    getKey: () => "bundled",
    getBytes: async (offset, length) => ({ data: buffer.slice(offset, offset + length) }),
  });
  const attribution = `${OSM_CREDIT} · © OpenMapTiles`;
  for (const band of ZOOM_BANDS) {
    leafletLayer({ url, paintRules, labelRules, attribution, ...band }).addTo(map);
  }
}

function drawOutline(map, { coast, towns }) {
  L.geoJSON(coast, {
    style: { fillColor: LAND, fillOpacity: 1, color: "#9CA3AF", weight: 1 },
    interactive: false,
    attribution: `${OSM_CREDIT} · GeoNames`,
  }).addTo(map);
  const names = L.layerGroup(towns.map(townDot));
  map.on("zoomend", () => {
    if (map.getZoom() >= TOWN_NAMES_FROM_ZOOM) names.addTo(map);
    else names.remove();
  });
}

export function drawGround(map, ground) {
  if (ground.archive) drawTiles(map, ground.archive);
  else drawOutline(map, ground);
  townDot(DOKDO).addTo(map);
}
