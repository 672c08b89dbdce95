export const LIMITS = {
  parents: 2,
  guardians: 10,
  children: 12,
  academies: 100,
  records: 10_000,
  text: 200,
  changesPerCall: 500,
  bytesPerCall: 1_000_000,
  photoBytes: 10_000_000,
  photoPixels: 40_000_000,
  scansPerYear: 50,
};
