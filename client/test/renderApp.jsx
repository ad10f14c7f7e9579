import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import path from "node:path";

import { AdaptersContext } from "@/adapters/AdaptersContext";
import { createRuntime, RuntimeContext, USER_STORAGE_KEY } from "@/store/runtime";
import { useSessionStore } from "@/store/sessionStore";
import { useSyncStore } from "@/store/syncStore";

import { createFakeAdapters } from "./fakeAdapters";
import { createFakeServer, UNAUTHENTICATED_RESPONSE } from "./fakeServer";

// A test's start URL stands for navigation inside the app, so it keeps its parameters.
jest.mock("@/app/+native-intent", () => ({}));

/** Monday, 10:00 in Berlin. */
export const NOW = new Date("2027-03-15T09:00:00Z");
export const OWNER = {
  id: "owner-user-id",
  email: "owner@example.com",
  role: "owner",
  businessId: "business-id",
  staffId: null,
};

// Longer than a sheet's animation, and shorter than the first sync retry.
const SETTLE_DURATION_MS = 300;

export function buildStaffUser(member) {
  return { ...OWNER, id: member.authUid, email: member.loginEmail, role: "staff", staffId: member.id };
}

export function buildSession(user = OWNER) {
  return { accessToken: "access-token", refreshToken: "refresh-token", user };
}

/**
 * Starts the real routes at `url` on fake timers, and waits for the first sync.
 *
 * @param {object} [options] Further options are the fake server's data: `business`, `customers`, `jobs` and so on.
 * @param {object | null} [options.user] Null starts signed out.
 */
export async function renderApp(
  url,
  { user = OWNER, adapters = createFakeAdapters(), now = NOW, server: givenServer, ...serverData } = {},
) {
  jest.useFakeTimers({ now });
  useSessionStore.setState(useSessionStore.getInitialState());
  useSyncStore.setState(useSyncStore.getInitialState());
  if (user) {
    await adapters.storage.setItem(USER_STORAGE_KEY, JSON.stringify(user));
    await adapters.tokenStorage.writeTokens(buildSession(user));
  }
  const server = givenServer ?? createFakeServer(serverData);
  const runtime = createRuntime({ adapters, apiUrl: "http://localhost" });
  runtime.apiClient.defaults.adapter = server.handleAxiosRequest;

  const wrapper = ({ children }) => (
    <AdaptersContext value={adapters}>
      <RuntimeContext value={runtime}>{children}</RuntimeContext>
    </AdaptersContext>
  );
  renderRouter(path.join(__dirname, "../app"), { initialUrl: url, wrapper });
  await settleApp();

  return {
    adapters,
    server,
    /** Pulls what the test has changed on `server`, as a live update does. */
    syncApp: () => settleApp(runtime.requestSync),
    async expireSession() {
      server.setHandler("GET /changes", () => UNAUTHENTICATED_RESPONSE);
      server.setHandler("POST /auth/refresh", () => UNAUTHENTICATED_RESPONSE);
      await settleApp(runtime.requestSync);
      server.removeHandler("GET /changes");
    },
    setOnline(isOnline) {
      server.isReachable = isOnline;
      return settleApp(() => adapters.connectivity.setOnline(isOnline));
    },
  };
}

/** Runs `action`, then the promises, effects and animations that follow from it. */
export async function settleApp(action) {
  await act(async () => {
    action?.();
    await jest.advanceTimersByTimeAsync(0);
  });
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

export function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  return settleApp(() => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl("button", name);
}

export function fillField(label, text) {
  const input = screen.getByLabelText(label);
  return settleApp(() => fireEvent.changeText(input, text));
}

/** Both taps arrive before the next render. */
export function doubleTapButton(name) {
  const button = screen.getByRole("button", { name });
  return settleApp(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function selectDate(buttonName, date) {
  await pressButton(buttonName);
  const picker = screen.getByTestId("date-picker");
  await settleApp(() => fireEvent(picker, "change", date));
  await pressButton("Done");
}

/** Holds the responses to `route`, and returns a function that sends them. */
export function deferResponse(server, route) {
  const resolvers = [];
  server.setHandler(route, () => new Promise((resolve) => resolvers.push(resolve)));
  return (response) => settleApp(() => resolvers.forEach((resolve) => resolve(response)));
}
