// The family's other academies. Names that would cover each other share one label, a line each.
import L from "leaflet";
import { dotAt, textLine } from "./ground.js";

const LABEL = { permanent: true, direction: "bottom", className: "academy" };
const MOST_LINES = 6;

function labelFor(academies) {
  const names = academies.map(({ name }) => name);
  const hidden = names.length - MOST_LINES;
  const lines = hidden > 0 ? [...names.slice(0, MOST_LINES), `+${hidden}`] : names;
  const content = document.createElement("div");
  content.append(...lines.map(textLine));
  return L.tooltip([academies[0].lat, academies[0].lng], LABEL).setContent(content);
}

function boundsOf(label) {
  const { left, top, right, bottom } = label.getElement().getBoundingClientRect();
  return L.bounds([left, top], [right, bottom]);
}

/** Adds a label to those drawn, taking in each one that it would cover. */
function place(layer, drawn, academies) {
  const label = labelFor(academies).addTo(layer);
  const bounds = boundsOf(label);
  const covered = drawn.find((other) => other.bounds.overlaps(bounds));
  if (!covered) return [...drawn, { label, bounds, academies }];
  layer.removeLayer(label).removeLayer(covered.label);
  const rest = drawn.filter((other) => other !== covered);
  return place(layer, rest, [...covered.academies, ...academies]);
}

/** Returns `show(academies)`. */
export function academyLayer(map) {
  const layer = L.layerGroup().addTo(map);
  let shown = [];
  function show(academies) {
    shown = academies;
    layer.clearLayers();
    for (const academy of academies) dotAt(academy, academy.color, 7).addTo(layer);
    academies.reduce((drawn, academy) => place(layer, drawn, [academy]), []);
  }
  map.on("zoomend", () => show(shown));
  return show;
}
