import { getButton, getText, signInUser } from "../support/app";
import { captureScreen } from "../support/captureScreen";
import { API_URL } from "../support/endpoints";
import { expect, test } from "../support/fixtures";
import { expireTrial, startTrial } from "../support/plans";

const LONG_NAME = "Wohnungseigentümergemeinschaft Schlossgartenallee 12–18 Nord";

function failRequests(page, path) {
  return page.route(API_URL + path, (route) => route.fulfill({ status: 500, json: { code: "internal_error" } }));
}

async function createJobs(owner, customerId, titles) {
  for (const title of titles) {
    await owner.post("/jobs", { customerId, title, projectType: "repair" });
  }
}

test("duplicates and merge", async ({ page, context, owner }) => {
  await startTrial(owner);
  await owner.post("/customers", {
    name: "Birgit Müller",
    company: "Müller Hausverwaltung",
    phone: "+49 171 3920045",
    address: "Lindenstraße 14, 10969 Berlin",
    tags: ["Landlord"],
  });
  const duplicate = await owner.post("/customers", {
    name: "Mueller, Birgit",
    phone: "0171 3920045",
    email: "birgit@mueller-hv.example",
    address: "Ulmenweg 3, 14467 Potsdam",
  });
  await createJobs(owner, duplicate.id, ["Door entry", "Cellar light"]);
  await owner.post("/customers", { name: LONG_NAME, email: "beirat@weg.example" });
  await owner.post("/customers", { name: "Marie Falk", email: "beirat@weg.example" });
  await signInUser(page, owner, "/customers/duplicates");
  await expect(getText(page, "Marie Falk")).toBeVisible();
  await captureScreen(page, "duplicates-list");

  await getButton(page, "Not the same").last().click();
  await getButton(page, "Merge").click();
  await expect(getText(page, "After the merge")).toBeVisible();
  await expect(getText(page, "Kept as two customers")).toBeHidden();
  await captureScreen(page, "merge-preview");

  await context.setOffline(true);
  await captureScreen(page, "merge-offline");

  await failRequests(page, "/customers/*/merge/preview");
  await context.setOffline(false);
  await expect(getText(page, "Couldn't prepare the merge")).toBeVisible();
  await captureScreen(page, "merge-failed");

  await page.unrouteAll();
  await getButton(page, "Try again").click();
  await getButton(page, "Merge customers").click();
  await captureScreen(page, "merge-dialog");

  await getButton(page, "Merge").click();
  await expect(getText(page, "No duplicates")).toBeVisible();
  await captureScreen(page, "duplicates-empty");
});

test("recently deleted", async ({ page, context, owner }) => {
  await failRequests(page, "/customers/deleted*");
  await signInUser(page, owner, "/customers/deleted");
  await expect(getButton(page, "Try again")).toBeVisible();
  await captureScreen(page, "deleted-failed");

  await page.unrouteAll();
  await getButton(page, "Try again").click();
  await expect(getText(page, "Nothing to restore")).toBeVisible();
  await captureScreen(page, "deleted-empty");

  await startTrial(owner);
  const jobTitlesByName = { "Ben Okafor": [], [LONG_NAME]: ["Lift", "Bell", "Gate", "Roof"], "Petra Lind": ["Oven"] };
  for (const [name, jobTitles] of Object.entries(jobTitlesByName)) {
    const { id } = await owner.post("/customers", { name });
    await createJobs(owner, id, jobTitles);
    await owner.delete(`/customers/${id}`);
  }
  await expireTrial(owner);
  await expect(getText(page, "Petra Lind")).toBeVisible();
  await captureScreen(page, "deleted-list");

  await getButton(page, /^Wohnung/).click();
  await expect(getButton(page, "Upgrade to restore")).toBeVisible();
  await captureScreen(page, "deleted-plan-limit");

  await getButton(page, "Close sheet").click();
  await getButton(page, /^Petra Lind/).click();
  await context.setOffline(true);
  await captureScreen(page, "deleted-restore-offline");
});
