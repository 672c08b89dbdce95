import * as field from "../fields.js";

export default {
  serverMade: true,
  guardianFields: field.names(`childId date state periods meals calendarItems fetchedAt sample
    schoolNotFound`),
  plans: "family",
  bulky: true,
  shortLived: true,
};
