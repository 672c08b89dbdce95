export const LIMITS = {
  parents: 2,
  guardians: 10,
  children: 12,
  academies: 100,
  weeklyEvents: 400,
  eventsOnDate: 100,
  records: 10_000,
  // Exceptions of days more than two months back, which are not counted as records.
  pastDays: 120_000,
  guardianMarks: 2000,
  listEntries: 1200,
  text: 200,
  changesPerCall: 500,
  bytesPerCall: 1_000_000,
  photoBytes: 10_000_000,
  photoPixels: 40_000_000,
  scansPerYear: 50,
};
