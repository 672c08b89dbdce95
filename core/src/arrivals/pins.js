// Pins as people paste them.
import { convert } from "geo-coordinates-parser";
import { isSamePlace, metresBetween } from "./geo.js";

const KOREA = { lat: [33, 38.7], lng: [124, 132] };
/** Further than this from every other pin, a pin is more likely a slip than a school run. */
const FAR_METRES = 20_000;
const LONGEST_TEXT = 4000;

const DEGREES = String.raw`[-+]?\d{1,3}(?:\.\d+)?`;
const DECIMAL = String.raw`-?\d{1,3}\.\d+`;
// With no label, only this many decimals tell a position from a zoom level or a size.
const PRECISE = String.raw`-?\d{1,3}\.\d{3,}`;
const TYPED_PAIR = new RegExp(
  String.raw`^[([]?\s*(${DEGREES})°?\s*[,;/\s]\s*(${DEGREES})°?\s*[)\]]?\.?$`,
);
// The library finds a position in almost any text, so it is given only what has nothing else in it.
const SEXAGESIMAL = /^(?=.*[°NSEW])[\d\s.,°'"NSEW-]{5,80}$/i;
const LINK = /\b(?:[a-z]+:\/\/|geo:|www\.|[a-z]+\.[a-z]{2,3}\/)\S+/i;

const labelled = (names) =>
  new RegExp(String.raw`(?:^|[^a-z])(?:${names})\s*[=:]?\s*(${DECIMAL})`, "gi");
const LATITUDE = labelled("m?lat|latitude|위도|북위");
const LONGITUDE = labelled("lng|m?lon|longitude|경도|동경");
const GOOGLE_PLACE = new RegExp(`!3d(${DECIMAL})!4d(${DECIMAL})`, "g");
const ANY_PAIR = new RegExp(String.raw`[^\d.-](${PRECISE})[,/][\s+]*(${PRECISE})`, "g");
const VIEW = /(?:@|[?&](?:c|center|sll)=|#map=[\d.]+\/)[^&?!#a-z]*/gi;
const SPAN = /[?&](?:s?spn|span)=[^&]*/gi;
const ROUTE = /\/(?:dir|directions)\//;
const ABOUT_A_PLACE = /\/(?:place|search)\//;

const isBetween = (value, [min, max]) => min <= value && value <= max;
const isInKorea = ({ lat, lng }) => isBetween(lat, KOREA.lat) && isBetween(lng, KOREA.lng);

/** Six decimals are about 10 cm. */
export const roundPin = ({ lat, lng }) => ({
  lat: Number(lat.toFixed(6)),
  lng: Number(lng.toFixed(6)),
});

// Korean map services write the longitude first, and no latitude is as large as Korea's is.
function pinOfPair([, first, second]) {
  const swapped = { lat: Number(second), lng: Number(first) };
  return isInKorea(swapped) ? swapped : { lat: swapped.lng, lng: swapped.lat };
}

const pairsIn = (text, pattern) => [...text.matchAll(pattern)].map(pinOfPair);

function labelledPins(text) {
  const [lats, lngs] = [LATITUDE, LONGITUDE].map((pattern) => [...text.matchAll(pattern)]);
  return lats.flatMap(([, lat]) => lngs.map(([, lng]) => ({ lat: Number(lat), lng: Number(lng) })));
}

function readOne(pins) {
  if (pins.some(({ lat, lng }) => Math.abs(lat) > 90 || Math.abs(lng) > 180)) {
    return { problem: "outOfRange" };
  }
  const isOnePlace = pins.every((pin) => isSamePlace(pin, pins[0]));
  return isOnePlace ? { pin: roundPin(pins[0]) } : { problem: "ambiguous" };
}

/** A link can hold both a place and the centre of the view, which may be streets away from it. */
function readLink(text) {
  const link = text.replace(/%2C/gi, ",").replace(/%20/g, " ").replace(SPAN, "");
  if (ROUTE.test(link)) return { problem: "ambiguous" };
  const places = [
    pairsIn(link, GOOGLE_PLACE),
    labelledPins(link),
    pairsIn(link.replace(VIEW, ""), ANY_PAIR),
  ].find((pins) => pins.length > 0);
  if (places) return readOne(places);
  const views = pairsIn(link, ANY_PAIR);
  if (views.length === 0) return { problem: "noPosition" };
  return ABOUT_A_PLACE.test(link) ? { problem: "ambiguous" } : readOne(views);
}

const KOREAN_MARKS = { 북: "N", 동: "E", 도: "°", 분: "'", 초: '"' };

function sexagesimalPins(typed) {
  const text = typed.replace(/북위?|동경?|[도분초]/g, ([first]) => KOREAN_MARKS[first]);
  if (!SEXAGESIMAL.test(text)) return [];
  try {
    const { decimalLatitude: lat, decimalLongitude: lng, verbatimCoordinates } = convert(text, 6);
    return verbatimCoordinates === text ? [{ lat, lng }] : [];
  } catch {
    // Its only way to say that the text is no position.
    return [];
  }
}

// Before NFKC, which would turn º into a letter and ″ into two primes.
const tidy = (text) =>
  text
    .replace(/[º˚]/g, "°")
    .replace(/[′‘’]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .normalize("NFKC")
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, "")
    .replace(/\s+/g, " ")
    .trim();

/**
 * Reads pasted coordinates, in degrees or with minutes and seconds, or a map link. Gives `{ pin }`,
 * or `{ problem }`: "unreadable", "outOfRange", "noPosition" (in a link) or "ambiguous".
 */
export function parsePin(text) {
  if (text.length > LONGEST_TEXT) return { problem: "unreadable" };
  const clean = tidy(text);
  const linkAt = clean.search(LINK);
  if (linkAt >= 0) return readLink(clean.slice(linkAt));
  const pair = TYPED_PAIR.exec(clean);
  const pins = pair ? [pinOfPair(pair)] : [...labelledPins(clean), ...sexagesimalPins(clean)];
  return pins.length > 0 ? readOne(pins) : { problem: "unreadable" };
}

/** Why a pin deserves a question: `{ reason: "outsideKorea" }`, `{ reason: "far", km }`, or null. */
export function pinDoubt(pin, otherPins) {
  if (!isInKorea(pin)) return { reason: "outsideKorea" };
  if (otherPins.length === 0) return null;
  const metres = Math.min(...otherPins.map((other) => metresBetween(pin, other)));
  return metres > FAR_METRES ? { reason: "far", km: Math.round(metres / 1000) } : null;
}
