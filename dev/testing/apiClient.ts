import supertest, { type Response, type Test } from 'supertest';

export interface ApiClient {
  get(path: string, query?: object): Test;
  post(path: string, body?: object): Test;
  put(path: string, body?: object): Test;
  patch(path: string, body?: object): Test;
  delete(path: string): Test;
}

/** A client of the API at `apiUrl`; without `token` it is a guest. */
export function createApiClient(apiUrl: string, token?: string): ApiClient {
  const api = supertest(apiUrl);
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return {
    get: (path, query = {}) => api.get(path).set(headers).query(query),
    post: (path, body) => api.post(path).set(headers).send(body),
    put: (path, body) => api.put(path).set(headers).send(body),
    patch: (path, body) => api.patch(path).set(headers).send(body),
    delete: (path) => api.delete(path).set(headers),
  };
}

/** Returns the body of a 2xx response, and throws with the server's error for any other. */
export async function readSuccessBody<Body>(request: PromiseLike<Response>): Promise<Body> {
  const response = await request;
  if (!response.ok) {
    throw new Error(`Expected a 2xx status, received ${response.status}: ${response.text}`);
  }
  return response.body as Body;
}
