// The tests use four consecutive ports: the API, the fakes, SMTP and the preview.
export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const PREVIEW_PORT = API_PORT + 3;

export const API_URL = `http://localhost:${API_PORT}`;
export const FAKES_URL = `http://localhost:${API_PORT + 1}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
