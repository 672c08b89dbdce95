import { distanceOutside, lengthOf, polarOf } from "./geometry";

const THUMB_REACH = 22;

/**
 * A long arc counts from well inside its ends and a short one from its middle, so a ten-minute ride
 * takes the taps around it while its neighbours stay reachable. Free time yields the most.
 */
function distanceTo(arc, minute, radius) {
  const perMinute = lengthOf(1, radius);
  const yielded = Math.min(
    (arc.gap ? 2 * THUMB_REACH : THUMB_REACH) / perMinute,
    (arc.to - arc.from) / 2,
  );
  const along = distanceOutside(minute, arc.from + yielded, arc.to - yielded) * perMinute;
  return along + 3 * distanceOutside(radius, arc.inner, arc.outer);
}

const nearest = (options, distance) =>
  options.reduce(
    (best, option) => (!best || distance(option) < distance(best) ? option : best),
    null,
  );

/** `{ child, minute }` with the `item`, `gap` or `problem` at `point`, or null when nothing is near. */
export function findTapped(dial, point) {
  const { minute, radius } = polarOf(point);
  if (radius < dial.hole - THUMB_REACH / 2 || radius > dial.outer + THUMB_REACH) return null;
  const ring = nearest(dial.rings, ({ inner, outer }) => distanceOutside(radius, inner, outer));
  const onRing = Math.min(Math.max(radius, ring.inner), ring.outer);
  const inReach = ring.arcs.filter(
    ({ from, to }) => lengthOf(distanceOutside(minute, from, to), onRing) <= THUMB_REACH,
  );
  const arc = nearest(inReach, (option) => distanceTo(option, minute, onRing));
  return arc && { child: ring.child, minute, item: arc.item, gap: arc.gap, problem: arc.problem };
}
