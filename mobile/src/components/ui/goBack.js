import { router } from "expo-router";

/** Back, or to Today when the screen was opened by a link and has nothing behind it. */
export default function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
