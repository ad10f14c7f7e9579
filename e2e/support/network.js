import { API_URL } from "./endpoints";

/** The next request to `path` reaches the server, but its response does not reach the app. */
export function dropNextResponse(page, path) {
  return page.route(API_URL + path, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}
