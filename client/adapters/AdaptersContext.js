import { createContext, useContext } from "react";

export const AdaptersContext = createContext(null);

/** Returns the device capabilities that the entry point has handed in. */
export function useAdapters() {
  return useContext(AdaptersContext);
}
