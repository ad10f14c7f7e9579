import { createChangeSocket } from "./changeSocket";

jest.mock("./backoff", () => ({ getBackoffDelay: (failureCount) => failureCount * 1000 }));

function openChangeSocket() {
  const sockets = [];
  globalThis.WebSocket = jest.fn((url) => {
    sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  });
  const onChange = jest.fn();
  const changeSocket = createChangeSocket({ url: "ws://localhost", readAccessToken: async () => "token", onChange });
  changeSocket.openSocket();
  return { ...changeSocket, sockets, onChange };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("sends the access token in the first message and not in the URL", async () => {
  const [socket] = openChangeSocket().sockets;

  await socket.onopen();

  expect(socket.url).toBe("ws://localhost");
  expect(socket.send).toHaveBeenCalledWith('{"accessToken":"token"}');
});

test.each([
  ["changed", 1],
  ["heartbeat", 0],
])("a %s message requests %i pulls", (type, expectedCount) => {
  const { sockets, onChange } = openChangeSocket();

  sockets[0].onmessage({ data: JSON.stringify({ type }) });

  expect(onChange).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  [4401, 1],
  [1006, 0],
])("close code %i requests %i pulls", (code, expectedCount) => {
  const { sockets, onChange } = openChangeSocket();

  sockets[0].onclose({ code });

  expect(onChange).toHaveBeenCalledTimes(expectedCount);
});

test("reconnects with a growing delay", () => {
  const { sockets } = openChangeSocket();
  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(1000);
  sockets[1].onclose({ code: 1006 });

  jest.advanceTimersByTime(1999);
  expect(sockets).toHaveLength(2);

  jest.advanceTimersByTime(1);
  expect(sockets).toHaveLength(3);
});

test("replaces a connection a minute after its last message", () => {
  const { sockets } = openChangeSocket();
  jest.advanceTimersByTime(25_000);
  sockets[0].onmessage({ data: '{"type":"heartbeat"}' });

  jest.advanceTimersByTime(59_999);
  expect(sockets).toHaveLength(1);

  jest.advanceTimersByTime(1);
  expect(sockets).toHaveLength(2);
  expect(sockets[0].close).toHaveBeenCalled();
});

test("does not send the token after closeSocket", async () => {
  const { sockets, closeSocket } = openChangeSocket();
  const opening = sockets[0].onopen();

  closeSocket();
  await opening;

  expect(sockets[0].send).not.toHaveBeenCalled();
});

test("does not reconnect after closeSocket", () => {
  openChangeSocket().closeSocket();

  expect(jest.getTimerCount()).toBe(0);
});
