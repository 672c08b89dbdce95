import {
  CenteredTextSymbolizer,
  LineLabelSymbolizer,
  LineSymbolizer,
  PolygonSymbolizer,
  exp,
} from "protomaps-leaflet";

export const LAND = "#F1F0EC";
const WATER = "#C5DDF0";

const ofKind =
  (...kinds) =>
  (_zoom, feature) =>
    kinds.includes(feature.props.kind);

const area = (dataLayer, fill, filter) => ({
  dataLayer,
  filter,
  symbolizer: new PolygonSymbolizer({ fill }),
});

const road = (kind, color, [farWidth, nearWidth], minzoom) => ({
  dataLayer: "roads",
  filter: ofKind(kind),
  minzoom,
  symbolizer: new LineSymbolizer({
    color,
    width: exp(1.5, [
      [10, farWidth],
      [18, nearWidth],
    ]),
    lineCap: "round",
    lineJoin: "round",
  }),
});

const lettering = (fill, size, weight = 400) => ({
  fill,
  font: `${weight} ${size}px sans-serif`,
  stroke: "#FFFFFF",
  width: 2,
});

const label = (dataLayer, filter, look, minzoom, maxzoom) => ({
  dataLayer,
  filter,
  minzoom,
  maxzoom,
  symbolizer: new CenteredTextSymbolizer(look),
});

export const paintRules = [
  area("land", LAND),
  area("areas", "#D3E8C8", ofKind("park")),
  area("areas", "#F6EFCF", ofKind("school")),
  area("water", WATER),
  { dataLayer: "rivers", symbolizer: new LineSymbolizer({ color: WATER, width: 3 }) },
  road("minor", "#FFFFFF", [0.3, 9], 14),
  road("medium", "#FFFFFF", [0.8, 18]),
  road("major", "#FCE3A7", [1, 26]),
  road("highway", "#F8C98A", [1.2, 28]),
  {
    dataLayer: "roads",
    filter: ofKind("rail", "subway"),
    minzoom: 12,
    symbolizer: new LineSymbolizer({ color: "#8DA0C4", dash: [5, 4], dashColor: "#8DA0C4" }),
  },
];

const isSeoul = (_zoom, feature) => String(feature.props.name).startsWith("서울");

// An earlier rule wins the space. Seoul goes first, or Incheon would hide it.
export const labelRules = [
  label("places", isSeoul, lettering("#111827", 15, 700), 0, 11),
  label("places", ofKind("metro"), lettering("#111827", 14, 700), 0, 11),
  label("places", ofKind("city"), lettering("#374151", 13, 600), 8, 13),
  label("pois", ofKind("station"), lettering("#1D4ED8", 13, 700), 13),
  label("places", ofKind("town"), lettering("#374151", 13), 10, 14),
  label("places", ofKind("local"), lettering("#4B5563", 12, 600), 13, 15),
  label("pois", ofKind("school"), lettering("#7A5C12", 12), 15),
  label("pois", ofKind("academy", "landmark"), lettering("#7E3F8F", 12), 16),
  label("pois", ofKind("apartment"), lettering("#4B5563", 11), 16),
  {
    dataLayer: "roads",
    filter: ofKind("highway", "major", "medium", "minor"),
    minzoom: 15,
    symbolizer: new LineLabelSymbolizer({ ...lettering("#4B5563", 11), position: 2 }),
  },
];
