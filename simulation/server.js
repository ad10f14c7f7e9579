import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import path from "node:path";
import { setTimeout } from "node:timers/promises";

const HOST = "127.0.0.1";
const SERVER_DIRECTORY = path.join(__dirname, "../server");
const POLL_INTERVAL_MS = 100;

/** Starts the real server on a temporary database, which it drops when it stops. */
export async function startServer() {
  const port = await findFreePort();
  const baseUrl = `http://${HOST}:${port}`;
  const command = ["python", "-m", "dev", "--database", "temporary", "--port", String(port)];
  const serverProcess = spawn("uv", ["run", "--directory", SERVER_DIRECTORY, ...command], {
    // A scheduled job could change the business between a device's last pull and the comparison.
    env: { ...process.env, SCHEDULER_ENABLED: "false" },
    stdio: ["ignore", "ignore", "inherit"],
  });
  await once(serverProcess, "spawn");
  const exit = once(serverProcess, "exit");

  async function waitUntilHealthy() {
    while (!(await isHealthy(baseUrl))) {
      const exitStatus = serverProcess.exitCode ?? serverProcess.signalCode;
      if (exitStatus !== null) {
        throw new Error(`server exited with status=${exitStatus} before it answered at ${baseUrl}`);
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  async function stopServer() {
    serverProcess.kill();
    await exit;
  }

  return { baseUrl, waitUntilHealthy, stopServer };
}

async function findFreePort() {
  const listener = createServer().listen(0, HOST);
  await once(listener, "listening");
  const { port } = listener.address();
  await once(listener.close(), "close");
  return port;
}

async function isHealthy(baseUrl) {
  const response = await fetch(`${baseUrl}/health`).catch(() => null);
  return Boolean(response?.ok);
}
