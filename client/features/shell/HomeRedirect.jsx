import { Redirect } from "expo-router";

import { useUser } from "@/store/sessionStore";

const HOME_URLS = { owner: "/dashboard", staff: "/my-jobs" };

export function HomeRedirect() {
  const user = useUser();
  return <Redirect href={user ? HOME_URLS[user.role] : "/sign-in"} />;
}
