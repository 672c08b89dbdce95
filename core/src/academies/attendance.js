import { segmentOn, segmentsOf, seriesIdOf } from "../planner/series.js";

/** The segments of events at an academy that have a day on or after `date`. */
export function eventsHeldAt(data, academy, date) {
  const atAcademy = ({ academyId }) => academyId === academy.id;
  return [...new Set(data.events.filter(atAcademy).map(seriesIdOf))].flatMap((seriesId) => {
    // A series that has since moved to another academy is no longer this one's.
    const standing = segmentOn(data, seriesId, date);
    return segmentsOf(data, seriesId)
      .filter((segment) => segment.id === standing.id || segment.startsOn >= date)
      .filter((segment) => atAcademy(segment) && (segment.date ?? segment.endsOn ?? date) >= date);
  });
}

export function childrenAttending(data, academy, today) {
  const classes = eventsHeldAt(data, academy, today).filter(({ kind }) => kind !== "ride");
  return data.children.filter(({ id }) => classes.some(({ childId }) => childId === id));
}

/** The academies that would go on billing for nobody if this child were deleted. */
export const academiesOnlyAttendedBy = (data, childId, today) =>
  data.academies.filter((academy) => {
    const [first, ...others] = childrenAttending(data, academy, today);
    return !academy.leftOn && first?.id === childId && others.length === 0;
  });
