// How a change's fields land on a record, on the server, on the phone and in a trial.
//
// A per-weekday map can be set whole, or one weekday at a time under a key such as
// "driversByWeekday:3". A segment keeps such keys as they are, and inherits the other weekdays.
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** As a field's value in a change: the segment stops holding that field. */
export const INHERIT = { inherit: true };
export const isInherit = (value) => value?.inherit === true;

/** Whether it inherits what it omits. A segment with a `source` is a whole copy of its series. */
export const isSparse = (record) => Boolean(record.seriesId) && !record.source;

/**
 * `{ ...first, ...second, ...third }` for hot paths. In Node 20, each object that is spread and then
 * added to gets a hidden class of its own, which makes reading it about thirty times slower.
 */
export const combined = (first, second, third) => Object.assign({}, first, second, third);

export const isWeekdayMap = (name) => name.endsWith("ByWeekday");
export const weekdayKey = (name, weekday) => `${name}:${weekday}`;
export const weekdayKeys = (name) => WEEKDAYS.map((weekday) => weekdayKey(name, weekday));
/** The keys by which a field merges. */
export const keysOf = (name) => (isWeekdayMap(name) ? weekdayKeys(name) : [name]);

/** The same fields, with each whole map as its seven keys. */
export function byKey(fields) {
  const keyed = {};
  for (const name of Object.keys(fields)) {
    if (!isWeekdayMap(name)) keyed[name] = fields[name];
    else for (const day of WEEKDAYS) keyed[weekdayKey(name, day)] = fields[name]?.[day] ?? null;
  }
  return keyed;
}

/** The reverse of `byKey`, with only the weekdays that are named. */
export function nested(fields) {
  const result = {};
  for (const [key, value] of Object.entries(fields)) {
    const [name, weekday] = key.split(":");
    result[name] = weekday ? { ...result[name], [weekday]: value } : value;
  }
  return result;
}

/** The values that would put these keys back as the record has them. */
export function heldValues(record, keys) {
  const held = byKey(record);
  const missing = isSparse(record) ? INHERIT : null;
  return Object.fromEntries(
    keys.map((key) => [key, held[key] === undefined ? missing : held[key]]),
  );
}

function withWeekday(map, weekday, value) {
  const { [weekday]: replaced, ...others } = map ?? {};
  if (value != null && !isInherit(value)) return { ...others, [weekday]: value };
  return Object.keys(others).length > 0 ? others : null;
}

/** Sets fields on a whole record. */
export function overlaid(record, fields) {
  const next = combined(record);
  for (const [key, value] of Object.entries(fields)) {
    const [name, weekday] = key.includes(":") ? key.split(":") : [key];
    if (weekday) next[name] = withWeekday(next[name], weekday, value);
    else next[name] = isInherit(value) ? null : value;
  }
  return next;
}

/** Making a segment again, unlike undoing its deletion, must not bring back what it once held. */
export const startsAfresh = (record, fields) =>
  Boolean(record?.deleted && fields.seriesId) && fields.deleted === false;

/** A map of which a segment holds all seven weekdays is stored as it was given: as one field. */
function withWholeMaps(values) {
  const record = {};
  for (const [key, value] of Object.entries(values)) {
    const [name, weekday] = key.split(":");
    if (weekday && weekdayKeys(name).every((other) => other in values)) {
      record[name] = withWeekday(record[name], weekday, value);
    } else record[key] = value;
  }
  return record;
}

export function withFields(stored, fields) {
  const record = startsAfresh(stored, fields) ? {} : (stored ?? {});
  if (!isSparse(combined(record, fields))) {
    return overlaid(isSparse(record) ? overlaid({}, record) : record, fields);
  }
  const entries = Object.entries(combined(byKey(record), byKey(fields)));
  return withWholeMaps(Object.fromEntries(entries.filter(([, value]) => !isInherit(value))));
}
