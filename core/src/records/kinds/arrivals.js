import * as field from "../fields.js";

export default {
  serverMade: true,
  guardianFields: field.names(`memberId academyId arrivedAt date eventIds quiet`),
  bulky: true,
  shortLived: true,
};
