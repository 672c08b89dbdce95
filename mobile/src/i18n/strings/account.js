import en from "./account/en";
import ko from "./account/ko";

export default { en, ko };
