import { setTimeout } from "node:timers/promises";

import { ApiError } from "@/api/errors";

import { createDevice } from "./device";
import { endFaults, restartApp, WEIGHTED_FAULTS } from "./faults";
import {
  createRecord,
  discardMutation,
  listRetryableMutations,
  upgradePlan,
  WEIGHTED_OPERATIONS_BY_ROLE,
} from "./operations";
import { checkConvergence, checkNothingResurrected, checkNothingStuck, checkQueueEmpty } from "./oracle/deviceChecks";
import { checkNothingLost } from "./oracle/lossChecks";
import { checkServerState } from "./oracle/serverChecks";
import { createServerModel } from "./oracle/serverModel";
import { createRandom } from "./random";
import { isStorageFullError } from "./storage";
import { createTenant } from "./tenant";

// A full pull repairs a damaged cache, so the devices are compared after each round and not only at the end.
const ROUND_COUNT = 3;
const STEPS_PER_ROUND = 45;
// Shorter than Jest's timeout, which would report a deadlock without the operation log.
const SCENARIO_TIMEOUT_MS = 120_000;
const INITIAL_COLLECTIONS = ["customers", "customers", "jobs", "jobs", "appointments", "timeEntries"];

/** Runs the random history of `seed` in a new business. A failure reports the seed and the operation log. */
export async function runScenario(baseUrl, seed) {
  const log = [];
  try {
    await Promise.race([runRounds(baseUrl, seed, log), rejectAfterTimeout()]);
  } catch (error) {
    const command = `SIMULATION_FIRST_SEED=${seed} SIMULATION_SEED_COUNT=1 npm run test:simulation`;
    throw new Error(`seed=${seed} failed. Repeat it with: ${command}\n\n${log.join("\n")}`, { cause: error });
  }
}

async function rejectAfterTimeout() {
  await setTimeout(SCENARIO_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`scenario did not finish within ${SCENARIO_TIMEOUT_MS} ms`);
}

async function runRounds(baseUrl, seed, log) {
  const scenario = await createScenario(baseUrl, seed, log);
  for (let round = 1; round <= ROUND_COUNT; round += 1) {
    log.push(`round ${round}: with faults`);
    await runSteps(scenario);
    log.push(`round ${round}: without faults`);
    await settleDevices(scenario);
  }
  log.push("upgrading the plan and discarding the remaining rejections");
  await resolveRejections(scenario);
}

async function createScenario(baseUrl, seed, log) {
  const random = createRandom(seed);
  const tenant = await createTenant(baseUrl, seed);
  const model = createServerModel();
  const devices = Object.entries(tenant.sessionsByDeviceName).map(([name, session]) =>
    createDevice({ name, session, baseUrl, random, log, onExchange: model.applyExchange }),
  );
  await Promise.all(devices.map((device) => device.startApp()));
  for (const collection of INITIAL_COLLECTIONS) {
    await createRecord({ device: devices[0], random, tenant }, collection);
  }
  await syncDevices(devices);
  return { random, tenant, model, devices, unexpectedErrors: [] };
}

async function runSteps({ random, tenant, model, devices, unexpectedErrors }) {
  const weightedDevices = devices.map((device) => [device, device.user.role === "owner" ? 2 : 1]);
  devices.forEach(({ network }) => Object.assign(network, { hasFaults: true }));

  for (let stepIndex = 0; stepIndex < STEPS_PER_ROUND; stepIndex += 1) {
    const device = random.pickWeightedItem(weightedDevices);
    const runStep = random.pickWeightedItem([...WEIGHTED_OPERATIONS_BY_ROLE[device.user.role], ...WEIGHTED_FAULTS]);
    // Not awaited: a step that waits for a delayed response overlaps the next steps, and a crashed one never ends.
    startStep(runStep, { device, devices, random, tenant, model }).catch((error) => unexpectedErrors.push(error));
    await device.network.waitUntilIdle();
    for (const crashedDevice of devices.filter(({ storage }) => storage.hasCrashed())) {
      crashedDevice.writeLog("  crashed");
      await restartApp({ device: crashedDevice, model });
    }
    expect(unexpectedErrors).toEqual([]);
    checkNothingResurrected(device, model);
  }
}

/** Rejects only with an error that the app has no message for. */
async function startStep(runStep, context) {
  context.device.writeLog(runStep.name);
  try {
    await runStep(context);
  } catch (error) {
    if (!(error instanceof ApiError) && !isStorageFullError(error)) {
      throw error;
    }
    context.device.writeLog(`  ${runStep.name} failed: ${error.message}`);
  }
}

async function syncDevices(devices) {
  for (const device of devices) {
    await device.engine.syncRecords();
  }
}

async function settleDevices({ tenant, model, devices, unexpectedErrors }) {
  for (const device of devices) {
    await endFaults(device);
  }
  await syncDevices(devices.filter(({ state }) => state.mutations.length > 0));
  await syncDevices(devices);

  const serverRecords = await tenant.fetchRecords();
  expect(unexpectedErrors).toEqual([]);
  checkServerState(serverRecords, model);
  for (const device of devices) {
    checkNothingStuck(device);
    checkConvergence(device, serverRecords);
    // Storage must hold what memory held.
    await device.startApp();
    checkNothingStuck(device);
    checkConvergence(device, serverRecords);
    checkNothingLost(device, model);
  }
}

async function resolveRejections(scenario) {
  const { devices, random } = scenario;
  await upgradePlan({ device: devices[0], random });
  for (const { engine, network, state } of devices) {
    await network.deliverDelayedRequests();
    // The app does this when it learns of an upgrade.
    for (const { id } of state.mutations.filter(({ rejection }) => rejection?.status === 402)) {
      await engine.retryMutation(id);
    }
  }
  await settleDevices(scenario);
  for (const device of devices) {
    for (const mutation of listRetryableMutations(device)) {
      await discardMutation({ device, random }, mutation);
    }
    await checkQueueEmpty(device);
  }
}
