/** Separate from the adapter, so that a screen can import it without loading a native module. */
export class NoWritableCalendarError extends Error {
  name = "NoWritableCalendarError";

  constructor() {
    super("The device has no calendar with allowsModifications=true");
  }
}
