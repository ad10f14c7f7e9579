import { getBackoffDelay } from "./backoff";

// The server sends a heartbeat every 25 seconds. Android never reports a dead connection by itself.
const IDLE_TIMEOUT_MS = 60_000;
const CLOSE_CODE_NOT_AUTHENTICATED = 4401;

/** Calls `onChange` whenever the server has a new revision, and reconnects until `closeSocket` is called. */
export function createChangeSocket({ url, readAccessToken, onChange }) {
  let socket = null;
  let reconnectTimer = null;
  let failureCount = 0;

  function scheduleReconnect(delayMs) {
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(openSocket, delayMs);
  }

  function openSocket() {
    closeSocket();
    const openedSocket = new WebSocket(url);
    socket = openedSocket;
    socket.onopen = async () => {
      const accessToken = await readAccessToken();
      if (socket === openedSocket) {
        socket.send(JSON.stringify({ accessToken }));
      }
    };
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    scheduleReconnect(IDLE_TIMEOUT_MS);
  }

  function handleMessage({ data }) {
    failureCount = 0;
    scheduleReconnect(IDLE_TIMEOUT_MS);
    if (JSON.parse(data).type === "changed") {
      onChange();
    }
  }

  function handleClose({ code }) {
    socket = null;
    failureCount += 1;
    scheduleReconnect(getBackoffDelay(failureCount));
    // The pull refreshes an expired token, or finds that the session has ended.
    if (code === CLOSE_CODE_NOT_AUTHENTICATED) {
      onChange();
    }
  }

  function closeSocket() {
    clearTimeout(reconnectTimer);
    if (socket) {
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  return { openSocket, closeSocket };
}
