import * as z from "zod";
import { LANGUAGES } from "../../time/format.js";
import * as field from "../fields.js";
import { LIMITS } from "../limits.js";

const { withDefault } = field;

export const DEFAULT_SETTINGS = {
  briefingTime: "07:00",
  radarTime: "21:00",
  arrivalAlerts: false,
  maskNames: true,
  language: "ko",
  mutedAcademyIds: [],
};

const schema = z.object({
  briefingTime: withDefault(field.time, DEFAULT_SETTINGS.briefingTime),
  radarTime: withDefault(field.time, DEFAULT_SETTINGS.radarTime),
  arrivalAlerts: withDefault(field.flag, DEFAULT_SETTINGS.arrivalAlerts),
  // Minutes before a ride for "time to leave", which is off while this is not set.
  leaveMinutes: field.optional(field.whole(0, 120)),
  maskNames: withDefault(field.flag, DEFAULT_SETTINGS.maskNames),
  language: withDefault(field.oneOf(LANGUAGES), DEFAULT_SETTINGS.language),
  // What the member chose, for all their phones. `language` is what a phone last showed.
  chosenLanguage: field.optional(field.oneOf(["phone", ...LANGUAGES])),
  mutedAcademyIds: withDefault(z.array(field.recordId, "badId").max(LIMITS.academies, "badId"), []),
});

export default {
  schema,
  serverMade: true,
  privateTo: "id",
};
