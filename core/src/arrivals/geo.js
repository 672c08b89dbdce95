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
