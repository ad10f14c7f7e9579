/** What happens to a device between two operations. `network.js` has the faults of single requests. */

import differenceBy from "lodash/differenceBy";

import { checkRestartKeepsEdits } from "./oracle/deviceChecks";

const HOUR_MS = 3_600_000;

function setConnectivity({ device, random }) {
  device.network.isOnline = random.pickBoolean(65);
  device.writeLog(`  isOnline=${device.network.isOnline}`);
}

function deliverDelayedRequests({ device }) {
  return device.network.deliverDelayedRequests();
}

function deliverDelayedResponses({ device }) {
  device.network.deliverDelayedResponses();
}

function scheduleCrash({ device, random }) {
  const writeCount = random.pickInteger(0, 4);
  device.writeLog(`  writeCount=${writeCount}`);
  device.storage.crashAfterWrites(writeCount);
}

function crashDuringSync(context) {
  scheduleCrash(context);
  return context.device.engine.syncRecords();
}

export async function restartApp({ device, model }) {
  const previousRecords = device.state.records;
  await device.startApp();
  // A crash can come after a mutation is stored and before its save resolves.
  device.savedMutations.push(...differenceBy(device.state.mutations, device.savedMutations, "id"));
  checkRestartKeepsEdits(device, previousRecords, model);
}

function setFreeStorage({ device, random }) {
  const freeSize = random.pickItem([-Infinity, 0, 400, 1500, Infinity, Infinity, Infinity]);
  device.writeLog(`  freeSize=${freeSize}`);
  device.storage.setFreeSize(freeSize);
}

async function corruptShard({ device, random }) {
  const key = random.pickItem((await device.storage.getAllKeys()).filter((name) => name.includes(":shards:")).sort());
  if (key) {
    device.writeLog(`  key=${key}`);
    device.storage.corruptValue(key);
    await device.startApp();
  }
}

function setClock({ device, random }) {
  device.clockErrorMs = random.pickItem([-9000, -1, 0, 1, 9000]) * HOUR_MS;
  device.writeLog(`  clockErrorMs=${device.clockErrorMs}`);
}

/** The server's clock cannot be advanced, and it answers an invalid access token with the 401 of an expired one. */
function expireAccessToken({ device, random }) {
  device.tokens = { ...device.tokens, accessToken: random.createId() };
}

export const WEIGHTED_FAULTS = [
  [setConnectivity, 4],
  [deliverDelayedRequests, 3],
  [deliverDelayedResponses, 10],
  [scheduleCrash, 2],
  [crashDuringSync, 7],
  [restartApp, 3],
  [setFreeStorage, 4],
  [corruptShard, 1],
  [setClock, 3],
  [expireAccessToken, 2],
];

export async function endFaults({ network, storage }) {
  Object.assign(network, { isOnline: true, hasFaults: false });
  storage.setFreeSize(Infinity);
  storage.crashAfterWrites(Infinity);
  network.deliverDelayedResponses();
  await network.waitUntilIdle();
}
