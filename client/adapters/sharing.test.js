import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { sharing } from "./sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("shares a file with its MIME type", async () => {
  await sharing.shareFile({ uri: "file:///cache/Q-1.pdf", name: "Q-1.pdf", type: "application/pdf" });

  expect(shareAsync).toHaveBeenLastCalledWith("file:///cache/Q-1.pdf", {
    mimeType: "application/pdf",
    dialogTitle: "Q-1.pdf",
  });
});

test("shares only the latest bytes when a name is reused", async () => {
  await sharing.shareBytes({ bytes: Uint8Array.of(1, 2, 3, 4), name: "customers.csv", type: "text/csv" });

  await sharing.shareBytes({ bytes: Uint8Array.of(239, 187), name: "customers.csv", type: "text/csv" });

  const [uri] = shareAsync.mock.lastCall;
  expect([...(await new File(uri).bytes())]).toEqual([239, 187]);
});
