import { buildCustomer, buildDocument, buildJob } from "./factories";
import { createFakeServer } from "./fakeServer";
import { renderApp } from "./renderApp";

export const DOCUMENT_PATH = "/documents/document-id";

/** Opens one document with its job and customer, on a fake server that also answers the documents' own routes. */
export async function renderDocument(documentFields, serverData) {
  const customer = buildCustomer({ address: "Lindenstraße 14" });
  const job = buildJob({ customerId: customer.id });
  const document = buildDocument({ id: "document-id", jobId: job.id, customerId: customer.id, ...documentFields });
  const server = createFakeServer({ customers: [customer], jobs: [job], documents: [document], ...serverData });
  const storeFields = (fields) => server.putRecord("documents", { ...server.listRecords("documents")[0], ...fields });

  server.setHandler("POST /documents", ({ body }) => server.putRecord("documents", buildDocument(body)));
  server.setHandler(`POST ${DOCUMENT_PATH}/status`, ({ body }) => storeFields({ status: body.status }));
  server.setHandler(`POST ${DOCUMENT_PATH}/pdf-generations`, () => storeFields({}));

  const listStatusChanges = () => server.listRequestBodies(`POST ${DOCUMENT_PATH}/status`);
  return { ...(await renderApp(DOCUMENT_PATH, { server })), listStatusChanges };
}
