import range from "lodash/range";

import { runScenario } from "./scenario";
import { startServer } from "./server";

const firstSeed = readPositiveInteger("SIMULATION_FIRST_SEED", 1);
const seedCount = readPositiveInteger("SIMULATION_SEED_COUNT", 6);
let server;

function readPositiveInteger(variableName, defaultValue) {
  const value = Number(process.env[variableName] ?? defaultValue);
  if (!Number.isInteger(value) || value < 1) {
    throw new RangeError(`${variableName} must be a positive integer, got "${process.env[variableName]}"`);
  }
  return value;
}

beforeAll(async () => {
  server = await startServer();
  await server.waitUntilHealthy();
});

afterAll(() => server?.stopServer());

test.each(range(firstSeed, firstSeed + seedCount))("seed %i converges and loses nothing", async (seed) => {
  await runScenario(server.baseUrl, seed);
});
