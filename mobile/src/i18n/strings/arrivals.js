import en from "./arrivals/en";
import ko from "./arrivals/ko";

export default { en, ko };
