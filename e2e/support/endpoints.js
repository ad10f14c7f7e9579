export const API_PORT = Number(process.env.E2E_API_PORT ?? 8600);
export const WEB_PORT = Number(process.env.E2E_WEB_PORT ?? 8601);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
