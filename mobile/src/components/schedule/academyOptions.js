/** Chips for the academies still attended. They slide, so the record's own, `ownId`, comes first. */
export const academyOptions = (academies, ownId, today) =>
  [
    ...academies.filter(({ id }) => id === ownId),
    ...academies.filter(({ id, leftOn }) => id !== ownId && !(leftOn && leftOn <= today)),
  ].map(({ id, name }) => ({ value: id, title: name }));
