import { create } from "zustand";

export const useSessionStore = create(() => ({ isRestored: false, user: null, hasExpired: false }));

/** @returns {import("@/api/schema").components["schemas"]["UserResponse"] | null} */
export function useUser() {
  return useSessionStore((state) => state.user);
}

export function useIsOwner() {
  return useSessionStore((state) => state.user?.role === "owner");
}

/** The id that stands for the user in an appointment's `unreadBy`. */
export function useViewerId() {
  return useSessionStore((state) => state.user?.staffId ?? state.user?.id);
}
