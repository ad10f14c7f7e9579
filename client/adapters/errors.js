/** Separate from the adapter, so that a screen can import it without loading a native module. */
export class NoWritableCalendarError extends Error {
  name = "NoWritableCalendarError";
  code = "no_writable_calendar";

  constructor() {
    super("The device has no calendar with allowsModifications=true");
  }
}
