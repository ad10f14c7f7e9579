import { screen } from "@testing-library/react-native";

import { confirmAction } from "@/components/overlays/dialog";
import { showErrorToast, showToast } from "@/components/overlays/toast";
import { renderApp, settleApp } from "@/test/renderApp";

const openDialog = () => settleApp(() => confirmAction({ title: "Delete this job?", confirmLabel: "Delete" }));
const queryToast = (message) => screen.queryByText(message, { includeHiddenElements: true });

beforeEach(() => renderApp("/sign-in", { user: null }));

test("a dialog hides the screen from screen readers", async () => {
  await openDialog();

  expect(screen.getAllByRole("button").map(({ props }) => props.accessibilityLabel)).toEqual(["Delete", "Cancel"]);
});

test("an overlay that opens hides a confirmation toast", async () => {
  await settleApp(() => showToast("Job saved"));

  await openDialog();

  expect(queryToast("Job saved")).toBeNull();
});

test("an overlay that opens keeps an error toast", async () => {
  await settleApp(() => showErrorToast("Your import didn't finish."));

  await openDialog();

  expect(queryToast("Your import didn't finish.")).toBeOnTheScreen();
});
