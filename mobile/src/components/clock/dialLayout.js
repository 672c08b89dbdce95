// Where every ring, arc and label of a day goes. Drawing and tapping both read this.
import { subjectOf, takesTime, toMinutes } from "@family-planner/core";
import { problemsOf, toneOf } from "@/components/day";
import { DAY_MINUTES } from "./geometry";
import { cutsOf, fitLabel } from "./labelFit";

export const MOST_RINGS = 5;
/** Room outside the rings for the hours. */
export const RIM = 20;

const RING_SPACING = 2;
const HOLE_SHARES = [0.46, 0.46, 0.43, 0.4, 0.38];
// A name stays at the top when this much of the night on both sides of midnight is empty.
const NAME_MINUTES = 100;
const SHORT_MINUTES = 60;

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

/** What an item's arc looks like: its kind or, for a ride, who goes along. */
export function lookOf(item, memberId) {
  if (item.kind !== "ride") return item.status === "unknown" ? "unknown" : item.kind;
  if (item.driverMemberId) return item.driverMemberId === memberId ? "mine" : "theirs";
  return item.mode === "car" ? "nobody" : "unescorted";
}

/** The outer ring is the longest, so it goes to the child with the most short items. */
function inRingOrder(children, day) {
  const shortOnes = ({ items }) =>
    items.filter((item) => item.endMinute - item.startMinute <= SHORT_MINUTES).length;
  return children
    .map((child) => ({
      child,
      items: day.items.filter((item) => item.childId === child.id && takesTime(item)),
    }))
    .sort((a, b) => shortOnes(b) - shortOnes(a));
}

/** The whole title while it can be read with ease, else its subject, which is cut only at need. */
function titleLabel(arc, title, fontSizes) {
  const subject = subjectOf(title);
  const whole = fitLabel(arc, [title], fontSizes);
  const isEasy = whole && whole.fontSize * whole.squeeze >= fontSizes.at(-1);
  return isEasy ? whole : fitLabel(arc, [subject, ...cutsOf(subject)], fontSizes);
}

// It is drawn as the ride that is not there, and the item before it is not at fault.
const isMissingPickup = ({ type }) => type === "noPickup";

/** `words` gives the labels: `{ item(item), ride(item), gap(minutes) }`. */
export function layOutDial({ size, children, day, problems, memberId, words }) {
  const outer = size / 2 - RIM;
  const hole = outer * HOLE_SHARES[children.length - 1];
  const step = (outer - hole + RING_SPACING) / children.length;
  const alone = children.length === 1;
  const fontSizes = alone ? [14, 12, 11, 10] : [12, 11, 10, 9];
  const outlined = problems.filter((problem) => !isMissingPickup(problem));
  const labelOf = (arc) =>
    arc.item.kind === "ride"
      ? fitLabel(arc, [words.ride(arc.item)], [11, 10, 9])
      : titleLabel(arc, words.item(arc.item), fontSizes);

  const rings = inRingOrder(children, day).map(({ child, items }, index) => {
    const band = { outer: outer - index * step, inner: outer - (index + 1) * step + RING_SPACING };
    const itemArcs = inLanes(items, band).map((arc) => ({
      ...arc,
      look: lookOf(arc.item, memberId),
      tone: toneOf(problemsOf(arc.item, outlined, day)),
      label: labelOf(arc),
    }));
    const pickupArcs = problems
      .filter((problem) => isMissingPickup(problem) && problem.items[0].childId === child.id)
      .map((problem) => ({
        ...band,
        problem,
        from: problem.startMinute,
        to: problem.endMinute,
        look: problem.estimated ? "maybeNobody" : "nobody",
        tone: toneOf([problem]),
      }));
    const gapArcs = day.gaps[child.id].map((gap) => {
      const arc = { ...band, gap, from: toMinutes(gap.start), to: toMinutes(gap.end) };
      const label = alone && fitLabel(arc, [words.gap(arc.to - arc.from)], [12, 11, 10]);
      return { ...arc, look: "free", label };
    });
    const arcs = [...gapArcs, ...pickupArcs, ...itemArcs];
    const name = fitLabel(nightSector(band, arcs), [child.name, ...cutsOf(child.name)], fontSizes);
    return { ...band, child, arcs, name };
  });
  return { size, outer, hole, rings, problems };
}
