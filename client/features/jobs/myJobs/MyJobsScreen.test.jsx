import { screen } from "@testing-library/react-native";
import omit from "lodash/omit";
import pick from "lodash/pick";
import { Linking } from "react-native";

import {
  buildAppointment,
  buildBusiness,
  buildCustomer,
  buildJob,
  buildStaffMember,
  buildTimeEntry,
} from "@/test/factories";
import { buildStaffUser, fillField, pressButton, renderApp } from "@/test/renderApp";

const buildStaffJob = (fields) => omit(buildJob(fields), "materialLines", "recommendedPrice");

const anna = buildStaffMember();
const customer = pick(buildCustomer({ phone: "030 23125001" }), "id", "name", "company", "phone");
const job = buildStaffJob({ customerId: customer.id, site: { address: "Hafenweg 2", accessNote: "Code 4711" } });
const appointment = buildAppointment({ jobId: job.id, staffIds: [anna.id], start: "2027-03-15T08:30:00Z" });
const entry = omit(buildTimeEntry({ jobId: job.id, staffId: anna.id, hours: 2.5 }), "hourlyCost");

function renderAsStaff(url, serverData) {
  return renderApp(url, {
    user: buildStaffUser(anna),
    business: pick(buildBusiness(), "id", "name", "timeZone", "countryCode"),
    staff: [pick(anna, "id", "name")],
    customers: [customer],
    jobs: [job],
    appointments: [appointment],
    ...serverData,
  });
}

describe.each([
  ["My Jobs", "/my-jobs"],
  ["the job detail", `/jobs/${job.id}`],
])("%s", (_, url) => {
  test("shows the access note", async () => {
    await renderAsStaff(url);

    expect(screen.getByText("Code 4711")).toBeOnTheScreen();
  });

  test.each([
    ["Call", "tel:03023125001"],
    ["Directions", "Hafenweg%202"],
  ])("%s opens a URL with %s", async (label, expectedText) => {
    await renderAsStaff(url);

    await pressButton(label);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringContaining(expectedText));
  });
});

test("an arrival shows at once without a connection", async () => {
  const { setOnline } = await renderAsStaff("/my-jobs");
  await setOnline(false);

  await pressButton("I've arrived");

  expect(screen.getByText("Arrived 10:00")).toBeOnTheScreen();
});

test("two taps log the duration of today's appointment", async () => {
  const { server } = await renderAsStaff("/my-jobs");

  await pressButton("Log hours");
  await pressButton("Save hours");

  expect(server.listRecords("timeEntries")).toMatchObject([
    { jobId: job.id, staffId: anna.id, date: "2027-03-15", hours: 4 },
  ]);
});

test("hours can be logged on another job", async () => {
  const otherJob = buildStaffJob({ title: "Wallbox" });
  const { server } = await renderAsStaff("/my-jobs", { jobs: [job, otherJob] });
  await pressButton("Log hours");
  await pressButton(/^Job:/);
  await pressButton(/Wallbox/);

  await pressButton("Save hours");

  expect(server.listRecords("timeEntries")).toMatchObject([{ jobId: otherJob.id, hours: 1 }]);
});

test("hours are refused for a job that was deleted while the sheet was open", async () => {
  const { server, syncApp } = await renderAsStaff("/my-jobs");
  await pressButton("Log hours");
  server.removeRecord("jobs", job.id);
  await syncApp();

  await pressButton("Save hours");

  expect(screen.getByRole("alert")).toHaveTextContent("Choose a job.");
});

test("the sheet mentions hours that are already logged that day", async () => {
  await renderAsStaff("/my-jobs", { timeEntries: [entry] });

  await pressButton("Log hours");

  expect(screen.getByText("2.5 h already logged on this job that day.")).toBeOnTheScreen();
});

test("hours outside the quarter steps get a message and stay in their field", async () => {
  await renderAsStaff("/my-jobs");
  await pressButton("Log hours");
  await fillField("Hours", "1.3");

  await pressButton("Save hours");

  expect(screen.getByRole("alert")).toHaveTextContent("Use quarter hours, like 1.25 or 1.5.");
  expect(screen.getByLabelText("Hours")).toHaveDisplayValue("1.3");
});

test("an entry can be corrected after unassignment", async () => {
  const { server } = await renderAsStaff("/my-jobs", { jobs: [], appointments: [], timeEntries: [entry] });
  await pressButton(/Job no longer assigned/);
  await pressButton("Decrease hours");

  await pressButton("Save hours");

  expect(server.listRecords("timeEntries")[0].hours).toBe(2.25);
});

test("the job detail has none of the owner's controls", async () => {
  await renderAsStaff(`/jobs/${job.id}`, { timeEntries: [entry] });

  expect(
    screen.queryByRole("button", { name: /Edit|More|Status|Birgit|Cost|price|quote|invoice|Plan/ }),
  ).not.toBeOnTheScreen();
});

test("the job detail says when the assignment ends", async () => {
  const { server, syncApp } = await renderAsStaff(`/jobs/${job.id}`);
  server.removeRecord("jobs", job.id);

  await syncApp();

  expect(screen.getByText("This job is no longer assigned to you")).toBeOnTheScreen();
});

test("hours that are being typed when the assignment ends can still be saved", async () => {
  const { server, syncApp } = await renderAsStaff(`/jobs/${job.id}`);
  await pressButton("Log hours");
  await fillField("Hours", "3.5");
  server.removeRecord("jobs", job.id);
  server.removeRecord("customers", customer.id);
  await syncApp();

  await pressButton("Save hours");

  expect(server.listRequestBodies("POST /time-entries")).toMatchObject([{ jobId: job.id, hours: 3.5 }]);
});
