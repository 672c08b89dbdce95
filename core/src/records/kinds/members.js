import * as z from "zod";
import * as field from "../fields.js";

export default {
  schema: z.object({ displayName: field.text }),
  serverMade: true,
  guardianFields: field.names(`displayName role joinedAt unseenRideIds`),
  plans: "family",
};
