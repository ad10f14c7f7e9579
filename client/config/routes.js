/** The stack's screens by the role that may open them. `isModal` screens slide in from the bottom. */

export const SIGNED_IN_ROUTES = [
  { name: "appointments/[id]/index" },
  { name: "change-password", isModal: true },
  { name: "jobs/[id]/index" },
  { name: "notifications" },
  { name: "sync" },
];

export const OWNER_ROUTES = [
  { name: "appointments/[id]/edit", isModal: true },
  { name: "appointments/new", isModal: true },
  { name: "business-profile", isModal: true },
  { name: "customers/[id]/edit", isModal: true },
  { name: "customers/[id]/index" },
  { name: "customers/deleted" },
  { name: "customers/duplicates" },
  { name: "customers/import", isModal: true },
  { name: "customers/merge", isModal: true },
  { name: "customers/new", isModal: true },
  { name: "delete-account", isModal: true },
  { name: "documents/[id]/index" },
  { name: "documents/[id]/preview", isModal: true },
  { name: "documents/new" },
  { name: "jobs/[id]/edit", isModal: true },
  { name: "jobs/index" },
  { name: "jobs/new", isModal: true },
  { name: "paywall", isModal: true },
  { name: "reports/jobs" },
  { name: "reports/staff" },
  { name: "staff/[id]/edit", isModal: true },
  { name: "staff/[id]/index" },
  { name: "staff/index" },
  { name: "staff/new", isModal: true },
  { name: "subscription" },
];
