// The problems that the screen in front is already warning of.
const lists = new Set();

/** Returns how to take them off again. */
export function showProblems(keys) {
  lists.add(keys);
  return () => lists.delete(keys);
}

export const isProblemShown = (key) => [...lists].some((keys) => keys.includes(key));
