/** An in-memory stand-in for the API's generic routes, as an axios adapter. The end-to-end tests use the real server. */

import { AxiosError } from "axios";
import camelCase from "lodash/camelCase";
import groupBy from "lodash/groupBy";
import mapValues from "lodash/mapValues";

import { COLLECTIONS } from "@/sync/collections";

import { buildBusiness } from "./factories";

const APP_CONFIG = {
  minVersion: "1.0.0",
  freeLimits: { staff: 1, customers: 3, jobs: 3, pushPerDay: 3 },
  staffLoginDomain: "staff.crewslate.example",
  contactEmail: "hello@crewslate.example",
};

export function buildErrorResponse(status, code, fields) {
  return { status, data: { code, message: code, fields } };
}

/** @param {{ business?: object, customers?: object[] }} initialData The business, and arrays of records by collection. */
export function createFakeServer({ business = buildBusiness(), ...recordsByCollection } = {}) {
  const rowsByKey = new Map();
  const handlersByRoute = new Map([["GET /config", () => ({ data: APP_CONFIG })]]);
  let revision = 0;

  const server = {
    business,
    isReachable: true,
    /** Every request that arrived, as `{ route, body, params, headers, timeout }`. */
    requests: [],
    listRequestBodies: (route) => server.requests.filter((request) => request.route === route).map(({ body }) => body),
    /** `route` is like "POST /auth/login". `handleRequest(request, handleByDefault)` returns `{ status?, data?, headers? }`. */
    setHandler: (route, handleRequest) => handlersByRoute.set(route, handleRequest),
    removeHandler: (route) => handlersByRoute.delete(route),
    putRecord: (collection, record) => writeRow(collection, record.id, record),
    removeRecord: (collection, recordId) => writeRow(collection, recordId, null),
    listRecords: (collection) => listRows().flatMap((row) => (row.collection === collection && row.record) || []),
    handleAxiosRequest,
  };

  const listRows = () => [...rowsByKey.values()];

  function writeRow(collection, recordId, record) {
    revision += 1;
    rowsByKey.set(`${collection}/${recordId}`, { collection, recordId, record, revision });
    return { status: record ? 200 : 204, data: record };
  }

  function readChanges(cursor) {
    const changedRows = listRows().filter((row) => row.revision > Number(cursor ?? 0));
    const collections = mapValues(groupBy(changedRows, "collection"), (rows) => ({
      records: rows.flatMap(({ record }) => record ?? []),
      removedIds: rows.flatMap(({ record, recordId }) => (record ? [] : recordId)),
    }));
    const page = {
      cursor: String(revision),
      hasMore: false,
      resyncRequired: false,
      serverTime: new Date().toISOString(),
    };
    return { data: { ...page, business: server.business, collections } };
  }

  function handleByDefault({ route, body, params }) {
    if (route === "GET /changes") {
      return readChanges(params.cursor);
    }
    if (route === "PATCH /businesses/me") {
      server.business = { ...server.business, ...body };
      return { data: server.business };
    }
    const [, method, path, recordId = body?.id] = route.match(/^(POST|PATCH|DELETE) \/([\w-]+)(?:\/([\w-]+))?$/) ?? [];
    const collection = camelCase(path);
    const row = rowsByKey.get(`${collection}/${recordId}`);
    if (row?.record === null) {
      return buildErrorResponse(410, "record_deleted");
    }
    if (route === `POST /${path}` && COLLECTIONS[collection]) {
      return writeRow(
        collection,
        recordId,
        row?.record ?? { ...COLLECTIONS[collection].defaults, updatedAt: body.createdAt, ...body },
      );
    }
    if (!row) {
      return buildErrorResponse(404, "not_found");
    }
    return writeRow(collection, recordId, method === "PATCH" ? { ...row.record, ...body } : null);
  }

  async function handleAxiosRequest(config) {
    if (!server.isReachable) {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    }
    const { method, url, data, params, headers, timeout } = config;
    const body = typeof data === "string" ? JSON.parse(data) : data;
    const request = { route: `${method.toUpperCase()} ${url}`, body, params, headers, timeout };
    server.requests.push(request);

    const result = await (handlersByRoute.get(request.route) ?? handleByDefault)(request, handleByDefault);
    const response = { status: 200, headers: { "content-type": "application/json" }, config, ...result };
    if (response.status >= 400) {
      throw new AxiosError(`status ${response.status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  }

  for (const [collection, records] of Object.entries(recordsByCollection)) {
    records.forEach((record) => server.putRecord(collection, record));
  }
  return server;
}

export const UNAUTHENTICATED_RESPONSE = buildErrorResponse(401, "not_authenticated");
