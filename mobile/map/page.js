// The page inside the app's WebView (an iframe on the web). It only draws: the app sends
// { pin, radius, others, focus, texts }, and the page answers "ready" and "pin".
import L from "leaflet";
import { academyLayer } from "./academies.js";
import { drawGround } from "./ground.js";

const KOREA = L.latLngBounds([33.1, 125.6], [38.6, 129.7]);
const STREET_ZOOM = 16;
const PIN_COLOR = "#4F46E5";

const map = L.map("map", {
  minZoom: 6,
  maxZoom: 18,
  zoomControl: false,
  fadeAnimation: false,
}).fitBounds(KOREA);
const showAcademies = academyLayer(map);
const circle = L.circle(KOREA.getCenter(), {
  radius: 0,
  color: PIN_COLOR,
  weight: 2,
  fillOpacity: 0.12,
  interactive: false,
  className: "fence",
});
const marker = L.marker(KOREA.getCenter(), {
  icon: L.divIcon({ className: "pin", iconSize: [44, 44] }),
  draggable: true,
  keyboard: false,
});
let shownFocus = null;

function tell(message) {
  (window.ReactNativeWebView ?? window.parent).postMessage(JSON.stringify(message));
}

function tellPin(position) {
  const { lat, lng } = position.wrap();
  tell({ type: "pin", lat, lng });
}

function show(view) {
  showAcademies(view.others);
  if (view.pin) {
    circle.setLatLng(view.pin).setRadius(view.radius).addTo(map);
    marker.setLatLng(view.pin).addTo(map);
  }
  if (shownFocus === null) L.control.zoom(view.texts).addTo(map);

  // The app counts up `focus` when it moved the pin itself. A tap must leave the view alone.
  if (view.focus === shownFocus) return;
  shownFocus = view.focus;
  if (view.pin) map.setView(view.pin, STREET_ZOOM, { animate: false });
  else if (view.others.length > 0) {
    map.fitBounds(view.others, { maxZoom: STREET_ZOOM, padding: [48, 48], animate: false });
  }
}

map.attributionControl.setPrefix(false);
L.control.scale({ imperial: false, position: "topright" }).addTo(map);
drawGround(map, window.GROUND);

map.on("click", ({ latlng }) => tellPin(latlng));
// Without a pointer, the arrow keys move the map and Enter pins its centre.
map.on("keypress", ({ originalEvent }) => {
  if (originalEvent.key === "Enter" && originalEvent.target === map.getContainer()) {
    tellPin(map.getCenter());
  }
});
marker.on("drag", () => circle.setLatLng(marker.getLatLng()));
marker.on("dragend", () => tellPin(marker.getLatLng()));
window.addEventListener("message", ({ source, data }) => {
  if (source === window.parent) show(data);
});
tell({ type: "ready", hasStreets: Boolean(window.GROUND.archive) });
