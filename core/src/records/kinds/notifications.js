import * as z from "zod";
import * as field from "../fields.js";

export default {
  schema: z.object({ read: field.flag }),
  serverMade: true,
  privateTo: "memberId",
  bulky: true,
  shortLived: true,
};
