/** A failed request. `status` is null unless the API itself answered. */
export class ApiError extends Error {
  /**
   * @param {import("./schema").components["schemas"]["ErrorResponse"] & { status?: number | null }} details
   */
  constructor({ code, message, fields = {}, status = null }) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.fields = fields;
    this.status = status;
  }
}

/** For a response from a proxy or a Wi-Fi login page, and for a truncated one. */
export function createUnexpectedResponseError({ status, config }) {
  return new ApiError({
    code: "unexpected_response",
    message: `response to url=${config.url} with status=${status} is not the API's`,
  });
}

export function isConnectionError(error) {
  return error instanceof ApiError && error.status === null;
}

/** @param {import("axios").AxiosError} axiosError */
export function convertAxiosError({ code, message, response }) {
  if (!response) {
    return new ApiError({ code: code === "ETIMEDOUT" ? "timeout" : "network_error", message });
  }
  const { status, data } = response;
  // A proxy's body limit answers without a JSON body, and a retry cannot pass it either.
  if (status === 413) {
    return new ApiError({ status, code: data?.code ?? "payload_too_large", message });
  }
  const body =
    data instanceof ArrayBuffer && isJsonResponse(response) ? JSON.parse(new TextDecoder().decode(data)) : data;
  if (typeof body?.code === "string") {
    return new ApiError({ ...body, status });
  }
  return new ApiError({ code: "unexpected_response", message });
}

export function isJsonResponse(response) {
  return Boolean(response.headers["content-type"]?.startsWith("application/json"));
}

export function isPlanLimitError(error) {
  return error?.code === "plan_limit_reached";
}
