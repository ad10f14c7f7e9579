import { router } from "expo-router";

/** A screen that a link or a notification opened has nothing below it in the stack. */
export function closeScreen() {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}
