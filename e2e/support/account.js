/** Sets up and inspects data through the real API, so that a test drives the UI only for the behaviour under test. */

import { randomUUID } from "node:crypto";

import { API_URL } from "./endpoints";

const DEMO_PASSWORD = "crewslate-demo";

async function sendRequest(method, path, { body, accessToken }) {
  const headers = { "Content-Type": "application/json", Authorization: `Bearer ${accessToken}` };
  const response = await fetch(API_URL + path, { method, headers, body: JSON.stringify(body) });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? null : response.json();
}

export async function logInAccount(email, password) {
  const session = await sendRequest("POST", "/auth/login", { body: { email, password } });
  const callApi = (method, path, body) => sendRequest(method, path, { body, accessToken: session.accessToken });

  return {
    email,
    password,
    session,
    get: (path) => callApi("GET", path),
    post: (path, body) => callApi("POST", path, body),
    patch: (path, fields) => callApi("PATCH", path, { ...fields, updatedAt: new Date().toISOString() }),
    delete: (path) => callApi("DELETE", path),
  };
}

/** Returns the owner of a new, empty business on the free plan. */
export async function registerAccount(businessName = "Lindner Elektro") {
  const credentials = { email: `owner-${randomUUID().slice(0, 8)}@example.com`, password: "correct horse" };
  const body = { ...credentials, businessName, timeZone: "Europe/Berlin", countryCode: "DE" };
  await sendRequest("POST", "/auth/register", { body });
  return logInAccount(credentials.email, credentials.password);
}

// All tests share the demo business, so they only read it.
export const logInDemoOwner = () => logInAccount("owner@lindner.example", DEMO_PASSWORD);
export const logInDemoStaffMember = () => logInAccount("anna.becker@staff.crewslate.example", DEMO_PASSWORD);
