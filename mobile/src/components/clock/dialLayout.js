// Where every ring, arc and label of a day goes. Drawing and tapping both read this.
import { takesTime, toMinutes } from "@family-planner/core";
import { DAY_MINUTES } from "./geometry";
import { fitLabel } from "./labelFit";

export const MOST_RINGS = 5;
/** Room outside the rings for the hours. */
export const RIM = 20;

const RING_SPACING = 2;
const HOLE_SHARES = [0.46, 0.46, 0.46, 0.42, 0.4];
// A name stays at the top when this much of the night on both sides of midnight is empty.
const NAME_MINUTES = 100;

/** Items that overlap share the ring's depth, so that each stays visible. */
function inLanes(items, ring) {
  const clusters = [];
  for (const item of items) {
    let cluster = clusters[clusters.length - 1];
    if (!cluster || Math.max(...cluster.laneEnds) <= item.startMinute) {
      cluster = { laneEnds: [], members: [] };
      clusters.push(cluster);
    }
    const free = cluster.laneEnds.findIndex((end) => end <= item.startMinute);
    const lane = free < 0 ? cluster.laneEnds.length : free;
    cluster.laneEnds[lane] = item.endMinute;
    cluster.members.push({ item, lane });
  }
  return clusters.flatMap(({ laneEnds, members }) => {
    const depth = (ring.outer - ring.inner) / laneEnds.length;
    return members.map(({ item, lane }) => ({
      item,
      from: item.startMinute,
      to: item.endMinute,
      outer: ring.outer - lane * depth,
      inner: ring.outer - (lane + 1) * depth,
    }));
  });
}

function nightSector(ring, arcs) {
  const from = Math.max(...arcs.map(({ to }) => to)) - DAY_MINUTES;
  const to = Math.min(...arcs.map((arc) => arc.from));
  const half = Math.min(-from, to);
  return half >= NAME_MINUTES ? { ...ring, from: -half, to: half } : { ...ring, from, to };
}

/** `words` gives the labels: `{ item(item), gap(minutes) }`. */
export function layOutDial({ size, children, day, words }) {
  const outer = size / 2 - RIM;
  const hole = outer * HOLE_SHARES[children.length - 1];
  const step = (outer - hole + RING_SPACING) / children.length;
  const alone = children.length === 1;
  const fontSizes = alone ? [14, 12, 11, 10] : [12, 11, 10, 9];

  const rings = children.map((child, index) => {
    const band = { outer: outer - index * step, inner: outer - (index + 1) * step + RING_SPACING };
    const items = day.items.filter((item) => item.childId === child.id && takesTime(item));
    const itemArcs = inLanes(items, band).map((arc) => ({
      ...arc,
      // A ride is known by its road line, and is rarely long enough for a name.
      label: arc.item.kind === "ride" ? null : fitLabel(arc, words.item(arc.item), { fontSizes }),
    }));
    const gapArcs = day.gaps[child.id].map((gap) => {
      const arc = { ...band, gap, from: toMinutes(gap.start), to: toMinutes(gap.end) };
      const label =
        alone &&
        fitLabel(arc, words.gap(arc.to - arc.from), { fontSizes: [12, 11, 10], mayCut: false });
      return { ...arc, label };
    });
    const arcs = [...gapArcs, ...itemArcs];
    const name = fitLabel(nightSector(band, arcs), child.name, { fontSizes });
    return { ...band, child, arcs, name };
  });
  return { size, outer, hole, rings };
}
