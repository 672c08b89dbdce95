import { calendarFile } from "./calendarFile.js";

export default ({ data, nowMs, language }) => calendarFile(data, nowMs, language);
