@import "leaflet/dist/leaflet.css";

html,
body,
#map {
  height: 100%;
  margin: 0;
}

/* Whatever is not drawn as land is sea. */
#map {
  background: #c5ddf0;
  font-family: sans-serif;
}

#map .leaflet-bar a {
  width: 44px;
  height: 44px;
  line-height: 44px;
}

.pin::after {
  content: "";
  position: absolute;
  inset: 11px;
  border: 3px solid #ffffff;
  border-radius: 50%;
  background: #4f46e5;
  box-shadow: 0 1px 4px rgb(0 0 0 / 40%);
}

.leaflet-tooltip.academy {
  padding: 1px 6px;
  border-radius: 8px;
  color: #111827;
  font-weight: 700;
}

.leaflet-tooltip.academy div div {
  max-width: 128px;
  overflow: hidden;
  text-overflow: ellipsis;
}

.leaflet-tooltip.town {
  margin-top: 0;
  border: 0;
  background: none;
  box-shadow: none;
  color: #374151;
}

.leaflet-tooltip::before {
  display: none;
}
