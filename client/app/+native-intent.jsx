/** A link from outside the app opens a screen without its parameters, which can create a record or redirect. */
export function redirectSystemPath({ path }) {
  return path.split("?")[0];
}
