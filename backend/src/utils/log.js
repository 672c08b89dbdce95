/** Faults always print. With `requests`, so does a line for each refused request. */
export const createLog = ({ requests = false } = {}) => ({
  info: (line) => requests && console.log(line),
  // Only the stack: a driver's error carries the records that it was writing.
  error: (error) => console.error(error.stack ?? error),
});
