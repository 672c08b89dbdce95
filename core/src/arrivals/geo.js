import { getDistance } from "geolib";

export const FENCE_RADIUS = 150;
/** Pins this close are one building. */
export const SAME_PLACE_METRES = 50;

/** Metres between two `{ lat, lng }`. */
export const metresBetween = (from, to) =>
  getDistance({ lat: from.lat, lng: from.lng }, { lat: to.lat, lng: to.lng });

export const hasPin = (record) => Number.isFinite(record.lat) && Number.isFinite(record.lng);

export const isSamePlace = (a, b) => metresBetween(a, b) <= SAME_PLACE_METRES;

export const fencesOverlap = (a, b) => metresBetween(a, b) < 2 * FENCE_RADIUS;

const DEGREES = String.raw`[-+]?\d{1,3}(?:\.\d+)?`;
const TYPED_PAIR = new RegExp(String.raw`^\(?\s*(${DEGREES})°?\s*[,;/\s]\s*(${DEGREES})°?\s*\)?$`);
const PAIR_IN_LINK = /^https?:.*?(-?\d{1,3}\.\d{3,}),\s*(-?\d{1,3}\.\d{3,})/;

/** Six decimals are about 10 cm. */
export const roundPin = ({ lat, lng }) => ({
  lat: Number(lat.toFixed(6)),
  lng: Number(lng.toFixed(6)),
});

/**
 * Reads pasted coordinates: "37.4979, 127.0605", or a map link that holds such a pair.
 * Gives `{ pin }`, or `{ problem }`: "unreadable" or "outOfRange".
 */
export function parsePin(text) {
  const clean = text.normalize("NFKC").trim().replace(/%2C/gi, ",");
  const match = TYPED_PAIR.exec(clean) ?? PAIR_IN_LINK.exec(clean);
  if (!match) return { problem: "unreadable" };
  const [first, second] = [Number(match[1]), Number(match[2])];
  // Korean map services write the longitude first, and no latitude is as large as Korea's is.
  const isLongitudeFirst = first >= 124 && first <= 132 && second >= 33 && second <= 39;
  const [lat, lng] = isLongitudeFirst ? [second, first] : [first, second];
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) return { problem: "outOfRange" };
  return { pin: roundPin({ lat, lng }) };
}
