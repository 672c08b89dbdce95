import * as z from "zod";
import * as field from "../fields.js";

export default {
  schema: z.object({ name: field.text }),
  serverMade: true,
  guardianFields: field.names(`name plan planExpiresAt createdAt`),
  plans: "family",
};
