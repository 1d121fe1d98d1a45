/** Limits that hold on every tier. */
export const LIMITS = {
  fieldLength: 200,
  notesLength: 5000,
  chassisNumbers: 50,
  marksPerCheck: 50,
  filesPerGroup: 200,
  fileBytes: 15 * 1024 * 1024,
  photoEdge: 2048,
  odometer: 9999999,
  rangeYears: 20,
};
