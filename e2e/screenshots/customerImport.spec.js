import { getButton, getText, signInUser } from "../support/app";
import { captureScreen } from "../support/captureScreen";
import { buildTextFile, chooseImportFile } from "../support/customerImport";
import { API_URL } from "../support/endpoints";
import { expect, test } from "../support/fixtures";
import { startTrial } from "../support/plans";

const FILE_WITH_INVALID_ROWS = buildTextFile("Customers 2026.csv", [
  "Customer list",
  "Name,Company,Phone,E-mail,Address,Balance,Pager",
  'Inès Köhler-Weiß,Köhler Dach GmbH,+49 171 3920011,ines@koehler-dach.example,"Ulmenweg 14, Leipzig",120.00',
  "Petra Lind,,030 23125001,petra@lind.example",
  "Dale Ortiz,,4.9171E+11,dale@ortiz.example",
  "P. Lind,,,petra@lind.example",
  ",,0171 3920025",
  "Wohnungseigentümergemeinschaft Schlossgartenallee 12–18 Nord,,030 23125024",
  "Sean O'Brien,,0171 3920011",
]);

const holdRequest = (page, path) => new Promise((resolve) => page.route(API_URL + path, resolve, { times: 1 }));

test("import a file", async ({ page, owner }) => {
  await startTrial(owner);
  await signInUser(page, owner, "/customers/import");
  await expect(getButton(page, "Choose a file")).toBeVisible();
  const previewRoute = holdRequest(page, "/customers/import/preview");
  const importRoute = holdRequest(page, "/customers/import");
  await captureScreen(page, "import-source");

  await chooseImportFile(page, FILE_WITH_INVALID_ROWS);
  await captureScreen(page, "import-reading");

  await (await previewRoute).continue();
  await expect(getButton(page, "Change columns")).toBeVisible();
  await captureScreen(page, "import-review");

  await getButton(page, "Import 5 customers").click();
  await captureScreen(page, "import-progress");

  await (await importRoute).abort();
  await page.getByRole("radio", { name: "Ready" }).click();
  await captureScreen(page, "import-failed");

  await getButton(page, "Import 5 customers").click();
  await expect(getButton(page, /possible duplicate/)).toBeVisible();
  await captureScreen(page, "import-result");
});

test("import columns and limits", async ({ page, context, owner }) => {
  await signInUser(page, owner, "/customers/import");
  await chooseImportFile(page, buildTextFile("invoice.pdf", ["%PDF-1.7"]));
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "import-wrong-file");

  await chooseImportFile(page, buildTextFile("list.csv", ["Who,Phone,Where", "Petra Lind,030 23125001,Seeweg 2"]));
  await expect(getText(page, /Which column/)).toBeVisible();
  await captureScreen(page, "import-no-name-column");

  await getButton(page, "Back").click();
  await chooseImportFile(page, FILE_WITH_INVALID_ROWS);
  await expect(getButton(page, "Upgrade to import 5")).toBeVisible();
  await captureScreen(page, "import-plan-limit");

  await getButton(page, /Select only 3/).click();
  await context.setOffline(true);
  await captureScreen(page, "import-review-offline");

  await context.setOffline(false);
  await getButton(page, "Change columns").click();
  await captureScreen(page, "import-columns");

  await getButton(page, /^Balance/).click();
  await captureScreen(page, "import-column-sheet");
});

test("import phone contacts", async ({ page, context, owner }) => {
  const setPermission = (isGranted) =>
    page.evaluate((value) => globalThis.crewslateDev.contacts.setPermission(value), isGranted);
  await signInUser(page, owner, "/customers/import");
  await expect(getButton(page, "Choose a file")).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, "import-offline");

  await context.setOffline(false);
  await setPermission(false);
  await getButton(page, /This phone's contacts/).click();
  await captureScreen(page, "import-permission-denied");

  await getButton(page, "Not now").click();
  await setPermission(true);
  await getButton(page, /This phone's contacts/).click();
  await page.getByRole("checkbox", { name: "Ahmet" }).click();
  await page.getByRole("checkbox", { name: "Chloé" }).click();
  await captureScreen(page, "import-contacts");
});
